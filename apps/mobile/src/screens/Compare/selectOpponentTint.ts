import type { TintName } from '../../theme/tints';

const COOL_TINTS: TintName[] = ['violet', 'blue', 'teal', 'green'];

/** Returns a tint whose hue is far from `subjectTint`. Most food tints are warm and look alike. */
export function selectOpponentTint(subjectTint: TintName): TintName {
  return COOL_TINTS.includes(subjectTint) ? 'orange' : 'green';
}
