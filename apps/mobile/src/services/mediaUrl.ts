import { API_URL } from './apiUrl';

export type PhotoSize = 'full' | 'thumbnail';

/** Returns the absolute URL of a `photoUrl` or `avatarUrl`, which the API sends as a path. */
export function resolveMediaUrl(photoPath: string, size: PhotoSize = 'full'): string {
  return `${API_URL}${photoPath}${size === 'thumbnail' ? '?size=thumbnail' : ''}`;
}
