import type { PickedFile } from '../src/platform/types';

/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export function pickBrowserFile(accept = ''): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? convertFile(file) : null);
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

function convertFile(file: File): PickedFile {
  return {
    formDataValue: file,
    uri: URL.createObjectURL(file),
    name: file.name,
    sizeBytes: file.size,
  };
}
