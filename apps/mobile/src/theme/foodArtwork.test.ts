import { categoryArtwork, getFoodArtwork } from './foodArtwork';

describe('getFoodArtwork', () => {
  it('prefers the artwork of the dish to that of the category', () => {
    expect(getFoodArtwork('noodles', 'naengmyeon').tint).toBe('blue');
  });

  it('falls back to the category for an unknown dishId', () => {
    expect(getFoodArtwork('meat', 'unknown-dish')).toBe(categoryArtwork.meat);
  });
});
