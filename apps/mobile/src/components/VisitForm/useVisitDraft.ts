import { useState } from 'react';

import { usePhotoUpload, type PhotoUpload } from '../../hooks/usePhotoUpload';
import type { Visit, VisitUpdate } from '../../services/apiTypes';

export interface VisitDraft {
  note: string;
  setNote: (note: string) => void;
  dishIds: string[];
  setDishIds: (dishIds: string[]) => void;
  photo: PhotoUpload;
  /** Only the fields that differ from the saved visit are defined. */
  changes: VisitUpdate;
  hasChanges: boolean;
  /** False while the photo is uploading or has failed to, when saving would lose it. */
  canSave: boolean;
}

/** The editable fields of a visit. `visit` is read on mount, and is undefined for a new one. */
export function useVisitDraft(visit: Visit | undefined): VisitDraft {
  const [saved] = useState({
    note: visit?.note ?? '',
    dishIds: visit?.dishIds ?? [],
    photoUrl: visit?.photoUrl,
  });
  const [note, setNote] = useState(saved.note);
  const [dishIds, setDishIds] = useState(saved.dishIds);
  const photo = usePhotoUpload(saved.photoUrl);

  const changes: VisitUpdate = {};
  if (note.trim() !== saved.note) {
    changes.note = note.trim();
  }
  if ([...dishIds].sort().join() !== [...saved.dishIds].sort().join()) {
    changes.dishIds = dishIds;
  }
  if (photo.photoUrl !== saved.photoUrl) {
    changes.photoUrl = photo.photoUrl ?? '';
  }
  const canSave = photo.status === 'empty' || photo.status === 'uploaded';
  const hasChanges = Object.keys(changes).length > 0 || !canSave;

  return { note, setNote, dishIds, setDishIds, photo, changes, hasChanges, canSave };
}
