import type { RestaurantCorrection, RestaurantSummary } from '../../services/apiTypes';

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

/** Returns only the changed fields, because a sent position resolves the restaurant's wrong-pin reports. */
export function buildCorrection(
  original: CorrectionDraft,
  draft: CorrectionDraft,
): RestaurantCorrection {
  const name = draft.name.trim();
  const address = draft.address.trim();
  const { category, position, isClosed } = draft;
  const isMoved = position.lat !== original.position.lat || position.lng !== original.position.lng;

  return {
    ...(name !== original.name && { name }),
    ...(category !== original.category && { category }),
    ...(address !== original.address && { address }),
    ...(isMoved && { position }),
    ...(isClosed !== original.isClosed && { isClosed }),
  };
}
