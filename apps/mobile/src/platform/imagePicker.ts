import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { ImagePickerResult, ImageSource } from './types';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  // Transcodes HEIC, which the server does not accept, to JPEG.
  assetRepresentationMode: 'compatible',
};

export async function pickImage(source: ImageSource): Promise<ImagePickerResult> {
  if (source === 'library') {
    return convertResponse(await launchImageLibrary(PICKER_OPTIONS));
  }

  // On iOS launchCamera does not check the permission, and shows a black viewfinder without it.
  // On Android it starts the system camera app, which needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== RESULTS.GRANTED) {
      return {
        status: permission === RESULTS.UNAVAILABLE ? 'cameraUnavailable' : 'permissionDenied',
      };
    }
  }
  return convertResponse(
    await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' }),
  );
}

function convertResponse(response: ImagePickerResponse): ImagePickerResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'permissionDenied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'cameraUnavailable' };
  }

  const { uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize } = response.assets?.[0] ?? {};
  if (!uri) {
    throw new Error(`pick image: ${response.errorMessage ?? 'response has no asset uri'}`);
  }
  return {
    status: 'picked',
    file: {
      formDataValue: { uri, name: fileName, type },
      uri,
      name: fileName,
      sizeBytes: fileSize ?? null,
    },
  };
}
