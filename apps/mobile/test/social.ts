import type { Post, Profile, RestaurantSummary, UserSummary } from '../src/services/apiTypes';

export const OTHER_USER: UserSummary = {
  id: '00000000-0000-4000-8000-000000000002',
  nickname: 'mandu_fan',
};

const RESTAURANT: RestaurantSummary = {
  id: 'restaurant-1',
  name: 'Wang Mandu',
  category: 'chinese',
  lat: 37.5663,
  lng: 126.991,
  address: '',
  neighbourhood: { id: 'euljiro', name: { en: 'Euljiro', ko: '을지로' } },
  rankerCount: 3,
  isClosed: false,
  isPublic: true,
};

export function createPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    author: OTHER_USER,
    restaurant: RESTAURANT,
    position: 2,
    text: 'Thin skins',
    likeCount: 3,
    isLiked: false,
    createdAt: '2026-05-13T03:00:00Z',
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    user: OTHER_USER,
    rankedCount: 1,
    followerCount: 0,
    followingCount: 0,
    isFollowing: false,
    badges: [{ type: 'first_ten', rankedCount: 1, requiredCount: 10 }],
    topRestaurants: [{ restaurant: RESTAURANT, position: 1 }],
    ...overrides,
  };
}
