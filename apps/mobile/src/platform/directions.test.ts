import { Linking, Platform } from 'react-native';
import { openDirections } from './directions';

const DESTINATION = { lat: 37.5, lng: 127.1, name: '국수 (A&B)' };
const ENCODED_NAME = '%EA%B5%AD%EC%88%98%20%28A%26B%29';

function installApps(...schemes: string[]) {
  jest
    .mocked(Linking.canOpenURL)
    .mockImplementation(async (url) => schemes.some((scheme) => url.startsWith(`${scheme}:`)));
}

beforeEach(() => jest.clearAllMocks());

it('opens only Naver Map when both map apps are installed', async () => {
  installApps('nmap', 'kakaomap');

  await openDirections(DESTINATION);

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    [`nmap://route/walk?dlat=37.5&dlng=127.1&dname=${ENCODED_NAME}&appname=app.matjjang`],
  ]);
});

it('opens Kakao Map when Naver Map is not installed', async () => {
  installApps('kakaomap');

  await openDirections(DESTINATION);

  expect(Linking.openURL).toHaveBeenCalledWith('kakaomap://route?ep=37.5,127.1&by=foot');
});

it('falls back to the system map app', async () => {
  installApps();

  await openDirections(DESTINATION);

  const expected = Platform.select({
    ios: 'https://maps.apple.com/?daddr=37.5,127.1&dirflg=w',
    android: `geo:37.5,127.1?q=37.5,127.1(${ENCODED_NAME})`,
  });
  expect(Linking.openURL).toHaveBeenCalledWith(expected);
});
