import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { describeOnPlatform } from '../../test/describeOnPlatform';
import { pickImage } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const ASSET = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 42 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [ASSET] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET] });
});

it.each(['library', 'camera'])(
  'returns a file from the %s that FormData accepts',
  async (source) => {
    const { uri } = ASSET;
    const formDataValue = { uri, name: 'a.jpg', type: 'image/jpg' };

    expect(await pickImage(source)).toEqual({
      status: 'picked',
      file: { formDataValue, uri, name: 'a.jpg', sizeBytes: 42 },
    });
  },
);

it('requests a compatible image of at most 1600 px', async () => {
  await pickImage('library');

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      maxWidth: 1600,
      maxHeight: 1600,
      assetRepresentationMode: 'compatible',
    }),
  );
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
])('converts the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await pickImage('camera')).toEqual({ status });
});

it('rejects with the message of any other error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others', errorMessage: 'I/O' });

  await expect(pickImage('library')).rejects.toThrow('pick image: I/O');
});

describeOnPlatform('ios', () => {
  it('does not open the camera when its permission is blocked', async () => {
    jest.mocked(request).mockResolvedValue('blocked');

    expect(await pickImage('camera')).toEqual({ status: 'permissionDenied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  it('opens the camera without requesting a permission', async () => {
    await pickImage('camera');

    expect(request).not.toHaveBeenCalled();
  });
});
