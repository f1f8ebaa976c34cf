import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCreateImport, type ImportInput } from '../../hooks/useImports';
import type { PickedFile } from '../../platform/types';
import type { ImportSource } from '../../services/apiTypes';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

type InputKind = 'link' | 'file' | 'names';

interface ImportForm {
  link: string;
  names: string;
  file: PickedFile | null;
  /** The error of the current input kind. */
  errorMessage: string | null;
  isSubmitting: boolean;
  /** From 0 to 1. */
  uploadProgress: number;
  setLink: (link: string) => void;
  setNames: (names: string) => void;
  /** Replaces the link, or appends to the names. */
  pasteText: () => Promise<void>;
  /** Submits the file as soon as it is picked. */
  pickFile: () => Promise<void>;
  submit: () => void;
  cancelUpload: () => void;
}

/** Holds the link and the names, so that neither an error nor a change of `inputKind` loses them. */
export function useImportForm(
  source: ImportSource,
  inputKind: InputKind,
  onCreated: (importId: string) => void,
): ImportForm {
  const { t } = useTranslation('imports');
  const { clipboard, documentPicker } = usePlatformServices();
  const getErrorMessage = useErrorMessage();
  const createImport = useCreateImport();
  const abortControllerRef = useRef<AbortController | null>(null);
  const [link, setLink] = useState('');
  const [names, setNames] = useState('');
  const [file, setFile] = useState<PickedFile | null>(null);
  const [uploadProgress, setUploadProgress] = useState(0);
  const [errorMessages, setErrorMessages] = useState<Partial<Record<InputKind, string>>>({});

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const showError = (message: string) => setErrorMessages({ [inputKind]: message });
  const clearError = () => setErrorMessages({});

  const sendInput = (input: ImportInput) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    clearError();
    setUploadProgress(0);
    createImport.mutate(
      { source, input, signal, onProgress: setUploadProgress },
      {
        onSuccess: ({ id }) => {
          // The file is kept only to retry its upload. A failed job needs a different file.
          setFile(null);
          onCreated(id);
        },
        onError: (error) => {
          if (!signal.aborted) {
            showError(getErrorMessage(error));
          }
        },
      },
    );
  };

  const submit = () => {
    if (inputKind === 'link') {
      return link.trim() ? sendInput({ text: link }) : showError(t('input.linkRequired'));
    }
    if (inputKind === 'names') {
      return names.trim() ? sendInput({ names }) : showError(t('input.namesRequired'));
    }
    if (file) {
      sendInput({ file });
    }
  };

  const pickFile = async () => {
    let pickedFile: PickedFile | null;
    try {
      pickedFile = await documentPicker.pickDocument();
    } catch {
      return showError(t('input.fileFailed'));
    }
    if (!pickedFile) {
      return;
    }
    if ((pickedFile.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      return showError(t('failure.hints.too_large'));
    }
    setFile(pickedFile);
    sendInput({ file: pickedFile });
  };

  const pasteText = async () => {
    const text = (await clipboard.getText().catch(() => '')).trim();
    if (!text) {
      return showError(t('input.clipboardEmpty'));
    }
    clearError();
    if (inputKind === 'names') {
      setNames((previousNames) => `${previousNames.trim()}\n${text}`.trim());
    } else {
      setLink(text);
    }
  };

  return {
    link,
    names,
    file,
    errorMessage: errorMessages[inputKind] ?? null,
    isSubmitting: createImport.isPending,
    uploadProgress,
    setLink: (value) => {
      setLink(value);
      clearError();
    },
    setNames: (value) => {
      setNames(value);
      clearError();
    },
    pasteText,
    pickFile,
    submit,
    cancelUpload: () => abortControllerRef.current?.abort(),
  };
}
