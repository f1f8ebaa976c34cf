import { pick } from '@react-native-documents/picker';
import { pickDocument } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const uri = 'content://downloads/1';

it('returns a file that FormData accepts', async () => {
  const file = { uri, name: 'takeout.zip', type: 'application/zip' };
  jest.mocked(pick).mockResolvedValue([{ ...file, size: 42 }]);

  expect(await pickDocument()).toEqual({
    formDataValue: file,
    uri,
    name: file.name,
    sizeBytes: 42,
  });
});

it('supplies a name and a content type when the provider reports none', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri, name: null, type: null, size: null }]);

  const actual = await pickDocument();

  expect(actual.formDataValue).toEqual({ uri, name: 'document', type: 'application/octet-stream' });
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null for %s', async (code) => {
  jest.mocked(pick).mockRejectedValue({ code });

  expect(await pickDocument()).toBeNull();
});

it('rejects on any other error', async () => {
  const expected = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  jest.mocked(pick).mockRejectedValue(expected);

  await expect(pickDocument()).rejects.toBe(expected);
});
