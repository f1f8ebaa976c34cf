import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/useErrorToast';
import { getImportJobKey, IMPORT_TIMEOUT_MS, importListKey } from '../../hooks/useImports';
import { api } from '../../services/api';
import type { ImportChanges, ImportJob } from '../../services/apiTypes';
import { queryKeys } from '../../services/queryKeys';
import { applyEdit, mergeChanges, type ReviewEdit } from './reviewEdits';

interface ReviewEdits {
  /** The saved job with the unsaved edits applied. */
  job: ImportJob;
  saveEdit: (edit: ReviewEdit) => void;
  /** Resolves once the current edits have settled: to false if any of them failed. */
  waitForSaves: () => Promise<boolean>;
}

/** Shows each edit at once and saves the edits in order. A failed edit is dropped with a toast. */
export function useReviewEdits(savedJob: ImportJob): ReviewEdits {
  const { t } = useTranslation('imports');
  const showErrorToast = useErrorToast();
  const queryClient = useQueryClient();
  const [unsavedEdits, setUnsavedEdits] = useState<ReviewEdit[]>([]);
  const activeSavesRef = useRef(new Set<Promise<boolean>>());
  const queryKey = getImportJobKey(savedJob.id);

  const { mutateAsync } = useMutation({
    scope: { id: savedJob.id },
    mutationFn: (edit: ReviewEdit) => sendEdit(savedJob.id, edit),
    onSuccess: async (changes) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<ImportJob>(queryKey, (job) => job && mergeChanges(job, changes));
      void queryClient.invalidateQueries({ queryKey: importListKey });
      if (savedJob.status === 'done') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.pendingImportItems });
      }
    },
    onError: (error) => {
      showErrorToast(t('review.saveFailed'), error);
      // After a timeout the server may have applied the edit.
      void queryClient.invalidateQueries({ queryKey });
    },
    onSettled: (_changes, _error, settledEdit) =>
      setUnsavedEdits((edits) => edits.filter((edit) => edit !== settledEdit)),
  });

  const saveEdit = useCallback(
    (edit: ReviewEdit) => {
      setUnsavedEdits((edits) => [...edits, edit]);
      const save: Promise<boolean> = mutateAsync(edit)
        .then(
          () => true,
          () => false,
        )
        .finally(() => activeSavesRef.current.delete(save));
      activeSavesRef.current.add(save);
    },
    [mutateAsync],
  );

  return {
    job: useMemo(() => unsavedEdits.reduce(applyEdit, savedJob), [unsavedEdits, savedJob]),
    saveEdit,
    waitForSaves: async () => (await Promise.all(activeSavesRef.current)).every(Boolean),
  };
}

function sendEdit(importId: string, edit: ReviewEdit): Promise<ImportChanges> {
  const options = { path: { id: importId }, timeoutMs: IMPORT_TIMEOUT_MS };
  return edit.type === 'acceptSuggestions'
    ? api.post('/imports/{id}/accept-suggestions', options)
    : api.patch('/imports/{id}/items', { ...options, body: { decisions: edit.decisions } });
}
