import type { ReactElement } from 'react';
import type { Category } from '../services/apiTypes';
import { getFoodArtwork } from '../theme/foodArtwork';
import { ArtworkTile } from './ArtworkTile';

interface RestaurantArtworkProps {
  category: Category;
  dishId?: string | null;
  photoUrl?: string | null;
  size?: number;
}

/** The photo if there is one, otherwise the artwork of the dish or the category. */
export function RestaurantArtwork({
  category,
  dishId,
  photoUrl,
  size,
}: RestaurantArtworkProps): ReactElement {
  return <ArtworkTile artwork={getFoodArtwork(category, dishId)} photoUrl={photoUrl} size={size} />;
}
