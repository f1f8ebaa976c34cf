import { auth } from './en/auth';
import { common } from './en/common';
import { errors } from './en/errors';
import { home } from './en/home';
import { imports } from './en/imports';
import { map } from './en/map';
import { moderation } from './en/moderation';
import { ranking } from './en/ranking';
import { restaurant } from './en/restaurant';
import { search } from './en/search';
import { settings } from './en/settings';
import { social } from './en/social';
import { sync } from './en/sync';

export const englishResources = {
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
