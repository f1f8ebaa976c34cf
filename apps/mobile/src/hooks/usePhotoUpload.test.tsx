import { act } from '@testing-library/react-native';
import { createFakePlatformServices, createPickedFile } from '../../test/fakePlatformServices';
import { mockServer } from '../../test/mockServer';
import { renderWithProviders } from '../../test/renderWithProviders';
import type { ImagePickerResult } from '../platform/types';
import { usePhotoUpload, type PhotoUpload } from './usePhotoUpload';

const PICKED: ImagePickerResult = { status: 'picked', file: createPickedFile() };

let upload: PhotoUpload;

function UploadConsumer() {
  upload = usePhotoUpload('/media/old.jpg');
  return null;
}

async function pickPhoto(result: ImagePickerResult): Promise<void> {
  const platformServices = createFakePlatformServices();
  platformServices.imagePicker.pickImage.mockResolvedValue(result);
  await renderWithProviders(<UploadConsumer />, { platformServices });
  await act(() => upload.pickPhoto('library'));
}

it('uploads the picked photo', async () => {
  mockServer.onPost('/media').reply(201, { url: '/media/new.jpg' });

  await pickPhoto(PICKED);

  expect(upload).toMatchObject({ status: 'uploaded', photoUrl: '/media/new.jpg' });
});

it('retries a failed upload without picking again', async () => {
  mockServer.onPost('/media').networkErrorOnce();
  mockServer.onPost('/media').reply(201, { url: '/media/new.jpg' });
  await pickPhoto(PICKED);
  expect(upload.status).toBe('failed');

  await act(() => upload.retryUpload());

  expect(upload).toMatchObject({ photoUrl: '/media/new.jpg', errorMessage: null });
});

it('keeps the previous photo when the server rejects the new one', async () => {
  mockServer.onPost('/media').reply(400, { code: 'photo_unsupported', message: 'not an image' });

  await pickPhoto(PICKED);

  expect(upload).toMatchObject({
    photoUrl: '/media/old.jpg',
    errorMessage: 'Choose a JPEG or PNG photo.',
  });
});

it('rejects a file over 10 MB without uploading it', async () => {
  await pickPhoto({ status: 'picked', file: { ...createPickedFile(), sizeBytes: 11_000_000 } });

  expect(upload.errorMessage).toContain('10 MB');
  expect(mockServer.history.post).toEqual([]);
});
