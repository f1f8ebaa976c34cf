import bentoBox from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import checkMark from '@lobehub/fluent-emoji-3d/assets/2705.webp';
import clipboard from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import crescentMoon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import crown from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import duskCity from '@lobehub/fluent-emoji-3d/assets/1f306.webp';
import envelope from '@lobehub/fluent-emoji-3d/assets/1f4e9.webp';
import fileFolder from '@lobehub/fluent-emoji-3d/assets/1f4c2.webp';
import fire from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import handshake from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import hotBeverage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import houses from '@lobehub/fluent-emoji-3d/assets/1f3d8-fe0f.webp';
import inboxTray from '@lobehub/fluent-emoji-3d/assets/1f4e5.webp';
import link from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import magnifyingGlass from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import meltingFace from '@lobehub/fluent-emoji-3d/assets/1fae0.webp';
import militaryMedal from '@lobehub/fluent-emoji-3d/assets/1f396-fe0f.webp';
import newspaper from '@lobehub/fluent-emoji-3d/assets/1f4f0.webp';
import padlock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import partyPopper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import prohibited from '@lobehub/fluent-emoji-3d/assets/1f6ab.webp';
import rainCloud from '@lobehub/fluent-emoji-3d/assets/1f327-fe0f.webp';
import raisingHands from '@lobehub/fluent-emoji-3d/assets/1f64c.webp';
import redHeart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import roundPushpin from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import satelliteAntenna from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import scroll from '@lobehub/fluent-emoji-3d/assets/1f4dc.webp';
import shield from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import snowCloud from '@lobehub/fluent-emoji-3d/assets/1f328-fe0f.webp';
import snowflake from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import speechBalloon from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import sportsMedal from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import sun from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import sunrise from '@lobehub/fluent-emoji-3d/assets/1f305.webp';
import thermometer from '@lobehub/fluent-emoji-3d/assets/1f321-fe0f.webp';
import trophy from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import wavingHand from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import worldMap from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import wrench from '@lobehub/fluent-emoji-3d/assets/1f527.webp';
import type { ImageSourcePropType } from 'react-native';

import type { Badge, ImportSource, TimeBand, WeatherCondition } from '../services/apiTypes';
import type { TintName } from './tints';

/** A Fluent Emoji image and the tint behind it. */
export interface Artwork {
  image: ImageSourcePropType;
  tint: TintName;
}

export const weatherArtwork: Record<WeatherCondition, Artwork> = {
  snow: { image: snowCloud, tint: 'blue' },
  rain: { image: rainCloud, tint: 'blue' },
  cold: { image: snowflake, tint: 'teal' },
  hot: { image: fire, tint: 'orange' },
  clear: { image: sun, tint: 'yellow' },
};

export const timeBandArtwork: Record<TimeBand, Artwork> = {
  morning: { image: sunrise, tint: 'amber' },
  lunch: { image: bentoBox, tint: 'green' },
  afternoon: { image: hotBeverage, tint: 'brown' },
  dinner: { image: duskCity, tint: 'coral' },
  late: { image: crescentMoon, tint: 'violet' },
};

export const badgeArtwork: Record<Badge['type'], Artwork> = {
  neighbourhood_master: { image: crown, tint: 'yellow' },
  category_ambassador: { image: militaryMedal, tint: 'violet' },
  first_ten: { image: sportsMedal, tint: 'blue' },
};

export const importSourceArtwork: Record<ImportSource, Artwork> = {
  naver: { image: compass, tint: 'green' },
  kakao: { image: speechBalloon, tint: 'yellow' },
  google: { image: worldMap, tint: 'blue' },
};

/** Artwork for empty states, prompts and instructions. */
export const illustrations = {
  ranking: { image: trophy, tint: 'amber' },
  search: { image: magnifyingGlass, tint: 'blue' },
  location: { image: roundPushpin, tint: 'red' },
  map: { image: worldMap, tint: 'teal' },
  neighbourhood: { image: houses, tint: 'green' },
  favourite: { image: redHeart, tint: 'pink' },
  inbox: { image: inboxTray, tint: 'blue' },
  celebration: { image: partyPopper, tint: 'yellow' },
  success: { image: checkMark, tint: 'green' },
  sparkles: { image: sparkles, tint: 'yellow' },
  similarUsers: { image: handshake, tint: 'amber' },
  people: { image: raisingHands, tint: 'violet' },
  feed: { image: newspaper, tint: 'blue' },
  welcome: { image: wavingHand, tint: 'amber' },
  mail: { image: envelope, tint: 'blue' },
  rules: { image: scroll, tint: 'brown' },
  moderation: { image: shield, tint: 'blue' },
  blocked: { image: prohibited, tint: 'red' },
  locked: { image: padlock, tint: 'grey' },
  camera: { image: camera, tint: 'grey' },
  link: { image: link, tint: 'blue' },
  file: { image: fileFolder, tint: 'amber' },
  clipboard: { image: clipboard, tint: 'brown' },
  waiting: { image: hourglass, tint: 'amber' },
  unknownWeather: { image: thermometer, tint: 'grey' },
  offline: { image: satelliteAntenna, tint: 'grey' },
  error: { image: meltingFace, tint: 'yellow' },
  repair: { image: wrench, tint: 'grey' },
} satisfies Record<string, Artwork>;
