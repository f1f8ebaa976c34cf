import type { Coordinate, RestaurantCorrection, RestaurantSummary } from '../../services/apiTypes';
import { computeDistanceMeters } from '../../utils/distance';

/** A map that nobody dragged still reports its centre with a rounding error. */
const MIN_PIN_MOVEMENT_METERS = 1;

/** The values of the correction form. */
export type CorrectionDraft = Required<RestaurantCorrection>;

export function createDraft({
  name,
  category,
  address,
  lat,
  lng,
  isClosed,
}: RestaurantSummary): CorrectionDraft {
  return { name, category, address, position: { lat, lng }, isClosed };
}

export function isPinMoved(from: Coordinate, to: Coordinate): boolean {
  return computeDistanceMeters(from, to) >= MIN_PIN_MOVEMENT_METERS;
}

/** Returns only the changed fields, because a sent position resolves the restaurant's wrong-pin reports. */
export function buildCorrection(
  original: CorrectionDraft,
  draft: CorrectionDraft,
): RestaurantCorrection {
  const name = draft.name.trim();
  const address = draft.address.trim();
  const { category, position, isClosed } = draft;

  return {
    ...(name !== original.name && { name }),
    ...(category !== original.category && { category }),
    ...(address !== original.address && { address }),
    ...(isPinMoved(original.position, position) && { position }),
    ...(isClosed !== original.isClosed && { isClosed }),
  };
}
