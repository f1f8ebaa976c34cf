import type { Category } from '../../services/apiTypes';

/** The dishes to suggest first, for each category that has more dishes than the picker shows. */
export const COMMON_DISH_IDS: Partial<Record<Category, string[]>> = {
  korean: [
    'gukbap',
    'kimchi-jjigae',
    'baekban',
    'bibimbap',
    'tteokbokki',
    'jeon',
    'gamjatang',
    'samgyetang',
  ],
  noodles: ['kalguksu', 'naengmyeon', 'makguksu', 'pho', 'sujebi', 'janchi-guksu'],
  meat: ['samgyeopsal', 'hanu', 'galbi', 'gopchang', 'jokbal', 'dakgalbi'],
  seafood: ['hoe', 'saengseon-gui', 'jukkumi', 'jogae-gui', 'gejang', 'jangeo-gui', 'mulhoe'],
  japanese: ['sushi', 'ramen', 'dongaseu', 'udon', 'donburi'],
};
