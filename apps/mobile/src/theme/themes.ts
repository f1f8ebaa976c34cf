import {
  darkColors,
  darkTierColors,
  lightColors,
  lightTierColors,
  type Colors,
  type MapTier,
} from './colors';
import { darkTints, lightTints, type Tint, type TintName } from './tints';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  tints: Record<TintName, Tint>;
  tierColors: Record<MapTier, string>;
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  tints: lightTints,
  tierColors: lightTierColors,
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: darkColors,
  tints: darkTints,
  tierColors: darkTierColors,
};
