import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformServices } from '../contexts/PlatformServicesContext';
import type { ImageSource, PickedFile } from '../platform/types';
import { api } from '../services/api';
import { hasErrorCode } from '../services/apiError';
import { resolveMediaUrl } from '../services/mediaUrl';
import { useErrorMessage } from './useErrorMessage';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

interface PhotoState {
  status: 'empty' | 'uploading' | 'uploaded' | 'failed';
  /** The path to send as `photoUrl` or `avatarUrl`. Defined only when `status` is 'uploaded'. */
  photoUrl?: string;
  /** An `Image` URI, defined unless `status` is 'empty'. */
  previewUri?: string;
}

export interface PhotoUpload extends PhotoState {
  /** From 0 to 1. */
  progress: number;
  /** Why the last pick or upload failed. A rejected photo leaves the previous one in place. */
  errorMessage: string | null;
  pickPhoto(source: ImageSource): Promise<void>;
  /** Uploads the same file again after `status` became 'failed'. */
  retryUpload(): Promise<void>;
  removePhoto(): void;
}

function createSavedState(photoUrl: string | undefined): PhotoState {
  return photoUrl
    ? { status: 'uploaded', photoUrl, previewUri: resolveMediaUrl(photoUrl) }
    : { status: 'empty' };
}

/** Picks a photo and uploads it at once. `initialPhotoUrl` is read on mount. */
export function usePhotoUpload(initialPhotoUrl?: string): PhotoUpload {
  const { imagePicker } = usePlatformServices();
  const { t } = useTranslation('errors');
  const getErrorMessage = useErrorMessage();
  const [state, setState] = useState(() => createSavedState(initialPhotoUrl));
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const latestUpload = useRef<{ file: PickedFile; controller: AbortController } | null>(null);
  const savedState = useRef(state);

  useEffect(() => () => latestUpload.current?.controller.abort(), []);

  async function uploadFile(file: PickedFile): Promise<void> {
    latestUpload.current?.controller.abort();
    const controller = new AbortController();
    latestUpload.current = { file, controller };
    setState({ status: 'uploading', previewUri: file.uri });
    setProgress(0);
    setErrorMessage(null);
    try {
      const options = { onProgress: setProgress, signal: controller.signal };
      const { url } = await api.upload('/media', { file }, options);
      savedState.current = { status: 'uploaded', photoUrl: url, previewUri: file.uri };
      setState(savedState.current);
    } catch (error) {
      if (controller.signal.aborted) {
        return;
      }
      const isRejected = hasErrorCode(error, 'photo_unsupported', 'photo_too_large');
      setState(isRejected ? savedState.current : { status: 'failed', previewUri: file.uri });
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function pickPhoto(source: ImageSource): Promise<void> {
    const result = await imagePicker.pickImage(source).catch(() => ({ status: 'failed' as const }));
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status !== 'picked') {
      setErrorMessage(t(`imagePicker.${result.status}`));
    } else if ((result.file.sizeBytes ?? 0) > MAX_PHOTO_BYTES) {
      setErrorMessage(t('photo_too_large'));
    } else {
      await uploadFile(result.file);
    }
  }

  async function retryUpload(): Promise<void> {
    if (state.status === 'failed' && latestUpload.current !== null) {
      await uploadFile(latestUpload.current.file);
    }
  }

  function removePhoto(): void {
    latestUpload.current?.controller.abort();
    savedState.current = { status: 'empty' };
    setState(savedState.current);
    setErrorMessage(null);
  }

  return { ...state, progress, errorMessage, pickPhoto, retryUpload, removePhoto };
}
