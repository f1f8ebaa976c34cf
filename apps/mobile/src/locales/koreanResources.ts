import { auth } from './ko/auth';
import { common } from './ko/common';
import { errors } from './ko/errors';
import { home } from './ko/home';
import { imports } from './ko/imports';
import { map } from './ko/map';
import { moderation } from './ko/moderation';
import { ranking } from './ko/ranking';
import { restaurant } from './ko/restaurant';
import { search } from './ko/search';
import { settings } from './ko/settings';
import { social } from './ko/social';
import { sync } from './ko/sync';

export const koreanResources = {
  auth,
  common,
  errors,
  home,
  imports,
  map,
  moderation,
  ranking,
  restaurant,
  search,
  settings,
  social,
  sync,
};
