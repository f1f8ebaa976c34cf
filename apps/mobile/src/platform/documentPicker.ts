import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { PickedFile } from './types';

const DEFAULT_FILE_NAME = 'document';

/** Android fails a multipart request that has a file part without a content type. */
const DEFAULT_CONTENT_TYPE = 'application/octet-stream';

/** Offers every file type, since document providers report unreliable MIME types. */
export async function pickDocument(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, type, size }] = await pick({ mode: 'import' });
    const fileName = name ?? DEFAULT_FILE_NAME;
    return {
      formDataValue: { uri, name: fileName, type: type ?? DEFAULT_CONTENT_TYPE },
      uri,
      name: fileName,
      sizeBytes: size,
    };
  } catch (error) {
    // IN_PROGRESS rejects the second call of a double press; the first call gets the file.
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
    ) {
      return null;
    }
    throw error;
  }
}
