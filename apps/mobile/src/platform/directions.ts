import { Linking, Platform } from 'react-native';
import { applicationId } from '../../app.json';
import type { DirectionsDestination } from './types';

/** Also encodes parentheses, which delimit the label in a `geo:` URL. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** Each scheme must be declared in Info.plist and AndroidManifest.xml, or canOpenURL fails. */
function listThirdPartyUrls({ lat, lng, name }: DirectionsDestination): string[] {
  return [
    `nmap://route/walk?dlat=${lat}&dlng=${lng}&dname=${encodeName(name)}&appname=${applicationId}`,
    `kakaomap://route?ep=${lat},${lng}&by=foot`,
  ];
}

function buildSystemUrl({ lat, lng, name }: DirectionsDestination): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
    : `geo:${lat},${lng}?q=${lat},${lng}(${encodeName(name)})`;
}

export async function openDirections(destination: DirectionsDestination): Promise<void> {
  for (const url of listThirdPartyUrls(destination)) {
    if (await Linking.canOpenURL(url)) {
      await Linking.openURL(url);
      return;
    }
  }
  await Linking.openURL(buildSystemUrl(destination));
}
