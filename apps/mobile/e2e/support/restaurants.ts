import { randomUUID } from 'node:crypto';
import type { Coordinates } from '../../src/platform/types';
import type { RestaurantCreation, Visit, VisitUpdate } from '../../src/services/apiTypes';
import { offsetCoordinates } from './coordinates';
import { createUser, type TestUser } from './users';

export interface TestRestaurant extends RestaurantCreation {
  id: string;
}

interface RankingOptions extends VisitUpdate {
  shouldCreatePost?: boolean;
}

/** Exceeds the 50 m within which similar names count as duplicates. */
const RESTAURANT_SPACING_M = 60;
const RESTAURANTS_PER_ROW = 4;
const ELIGIBLE_RANKER_COUNT = 3;

export async function createRestaurant(
  user: TestUser,
  fields: Partial<RestaurantCreation> & Coordinates & { name: string },
): Promise<TestRestaurant> {
  const body: RestaurantCreation = {
    category: 'korean',
    address: '',
    neighbourhoodName: 'Testville',
    ...fields,
  };
  const { data } = await user.api.POST('/restaurants', { body });
  return { ...body, id: data.id };
}

/** Creates one restaurant per name, on a 60 m grid that starts just north of `origin`. */
export async function createRestaurants(
  user: TestUser,
  origin: Coordinates,
  names: string[],
): Promise<TestRestaurant[]> {
  const restaurants: TestRestaurant[] = [];
  for (const [index, name] of names.entries()) {
    const northM = (Math.floor(index / RESTAURANTS_PER_ROW) + 1) * RESTAURANT_SPACING_M;
    const eastM = (index % RESTAURANTS_PER_ROW) * RESTAURANT_SPACING_M;
    restaurants.push(
      await createRestaurant(user, { name, ...offsetCoordinates(origin, northM, eastM) }),
    );
  }
  return restaurants;
}

/** Creates an unranked visit and returns its id. */
export async function createVisit(
  user: TestUser,
  restaurant: { id: string },
  fields: VisitUpdate = {},
): Promise<string> {
  const body = { restaurantId: restaurant.id, ...fields };
  const { data } = await user.api.POST('/visits', { body });
  return data.id;
}

/** Returns the user's ranked visits, best first. */
export async function listRankedVisits(user: TestUser): Promise<Visit[]> {
  const { data } = await user.api.GET('/visits');
  return data.visits
    .filter((visit) => visit.status === 'ranked')
    .sort((first, second) => first.position - second.position);
}

/** Appends `restaurants` to the user's ranking, without comparisons. Returns the visit ids. */
export async function rankRestaurants(
  user: TestUser,
  restaurants: { id: string }[],
  { shouldCreatePost = false, ...visitFields }: RankingOptions = {},
): Promise<string[]> {
  const rankedVisitIds = (await listRankedVisits(user)).map((visit) => visit.id);
  const initialCount = rankedVisitIds.length;
  for (const restaurant of restaurants) {
    const visitId = await createVisit(user, restaurant, visitFields);
    await user.api.PUT('/visits/{id}/position', {
      params: { path: { id: visitId } },
      body: {
        mutationId: randomUUID(),
        previousVisitId: rankedVisitIds.at(-1) ?? null,
        nextVisitId: null,
        fallbackIndex: rankedVisitIds.length,
        shouldCreatePost,
      },
    });
    rankedVisitIds.push(visitId);
  }
  return rankedVisitIds.slice(initialCount);
}

/** The user must have a visit to both restaurants. */
export async function compareRestaurants(
  user: TestUser,
  winner: { id: string },
  loser: { id: string },
  { tie = false } = {},
): Promise<void> {
  const body = { id: randomUUID(), winnerId: winner.id, loserId: loser.id, tie };
  await user.api.POST('/comparisons', { body });
}

/**
 * Has `rankerCount` new users rank `restaurants` in the given order, and returns those users.
 * The default count makes the restaurants eligible. No rating changes.
 */
export async function addRankers(
  restaurants: { id: string }[],
  {
    rankerCount = ELIGIBLE_RANKER_COUNT,
    ...options
  }: RankingOptions & { rankerCount?: number } = {},
): Promise<TestUser[]> {
  const rankers = await Promise.all(Array.from({ length: rankerCount }, () => createUser()));
  for (const ranker of rankers) {
    await rankRestaurants(ranker, restaurants, options);
  }
  return rankers;
}
