import type { Category } from '../services/apiTypes';
import type { Artwork } from './artwork';
import { foodImages } from './foodImages';
import type { TintName } from './tints';

export const categoryArtwork: Record<Category, Artwork> = {
  korean: { image: foodImages.potOfFood, tint: 'orange' },
  noodles: { image: foodImages.noodleBowl, tint: 'amber' },
  meat: { image: foodImages.cutOfMeat, tint: 'red' },
  seafood: { image: foodImages.shrimp, tint: 'teal' },
  chinese: { image: foodImages.dumpling, tint: 'coral' },
  japanese: { image: foodImages.sushi, tint: 'pink' },
  izakaya: { image: foodImages.paperLantern, tint: 'violet' },
  bar: { image: foodImages.beerMugs, tint: 'yellow' },
  cafe: { image: foodImages.hotBeverage, tint: 'brown' },
  western: { image: foodImages.spaghetti, tint: 'green' },
  other: { image: foodImages.plate, tint: 'grey' },
};

const DISH_GROUPS: [imageName: keyof typeof foodImages, tint: TintName, dishIds: string[]][] = [
  [
    'potOfFood',
    'orange',
    [
      'gukbap',
      'sundaetguk',
      'seolleongtang',
      'gamjatang',
      'yukgaejang',
      'budae-jjigae',
      'kimchi-jjigae',
      'doenjang-jjigae',
      'sundubu-jjigae',
      'jeongol',
      'chueo-tang',
      'haejangguk',
      'kongnamul-gukbap',
      'galbitang',
      'gomtang',
      'shabu-shabu',
      'mineo-tang',
      'tteokguk',
    ],
  ],
  [
    'shallowPan',
    'amber',
    [
      'jeon',
      'pajeon',
      'kimchijeon',
      'bindaetteok',
      'okonomiyaki',
      'jeyuk-bokkeum',
      'dakgalbi',
      'jjimdak',
    ],
  ],
  [
    'noodleBowl',
    'amber',
    ['kalguksu', 'sujebi', 'janchi-guksu', 'udon', 'ramen', 'pho', 'ramyeon'],
  ],
  [
    'noodleBowl',
    'blue',
    ['naengmyeon', 'kongguksu', 'makguksu', 'memil-guksu', 'chogye-guksu', 'milmyeon'],
  ],
  ['noodleBowl', 'coral', ['jjamppong', 'bibim-guksu', 'jjajangmyeon']],
  ['dumpling', 'coral', ['mandu', 'mandutguk', 'dim-sum']],
  ['bowlWithSpoon', 'brown', ['juk', 'patjuk']],
  ['cookedRice', 'green', ['baekban', 'bibimbap', 'donburi', 'bokkeumbap']],
  ['riceBall', 'green', ['gimbap']],
  ['hotPepper', 'red', ['tteokbokki', 'malatang', 'huoguo', 'dakbal']],
  ['poultryLeg', 'yellow', ['fried-chicken', 'samgyetang', 'ori-baeksuk', 'dakhanmari']],
  ['cutOfMeat', 'red', ['bulgogi', 'hanu', 'yukhoe', 'steak', 'gopchang']],
  ['bacon', 'red', ['samgyeopsal']],
  ['meatOnBone', 'coral', ['dwaeji-galbi', 'galbi', 'galbijjim', 'jokbal', 'bossam']],
  ['oyster', 'teal', ['gul', 'jogae-gui']],
  [
    'fish',
    'teal',
    [
      'hoe',
      'bangeo-hoe',
      'gwamegi',
      'mulhoe',
      'jangeo-gui',
      'jeoneo',
      'saengseon-gui',
      'agujjim',
      'nogari',
    ],
  ],
  ['octopus', 'pink', ['jukkumi', 'nakji-bokkeum', 'takoyaki']],
  ['shrimp', 'teal', ['daeha-gui']],
  ['crab', 'teal', ['kkotge-tang', 'gejang']],
  ['spiralShell', 'teal', ['golbaengi']],
  ['takeoutBox', 'coral', ['tangsuyuk']],
  ['oden', 'violet', ['eomuk-tang', 'kkochi-gui', 'yang-kkochi']],
  ['bentoBox', 'pink', ['dongaseu']],
  ['sushi', 'pink', ['sushi']],
  ['curryRice', 'yellow', ['curry']],
  ['friedShrimp', 'amber', ['tempura']],
  ['paperLantern', 'violet', ['izakaya']],
  ['tumbler', 'violet', ['highball']],
  ['sake', 'blue', ['sake', 'makgeolli']],
  ['beerMugs', 'yellow', ['beer']],
  ['wineGlass', 'pink', ['wine']],
  ['cocktailGlass', 'violet', ['cocktail']],
  ['shavedIce', 'blue', ['bingsu']],
  ['softIceCream', 'blue', ['ice-cream']],
  ['sandwich', 'yellow', ['toast', 'sandwich']],
  ['hotBeverage', 'brown', ['coffee']],
  ['teacup', 'green', ['tea']],
  ['shortcake', 'pink', ['cake']],
  ['croissant', 'amber', ['bread']],
  ['bagel', 'amber', ['bagel']],
  ['pizza', 'orange', ['pizza']],
  ['spaghetti', 'green', ['pasta']],
  ['hamburger', 'orange', ['burger']],
  ['greenSalad', 'green', ['salad']],
  ['pancakes', 'amber', ['brunch', 'hotteok']],
  ['taco', 'yellow', ['taco']],
  ['moonCake', 'brown', ['bungeoppang']],
];

const artworkByDishId = new Map<string, Artwork>(
  DISH_GROUPS.flatMap(([imageName, tint, dishIds]) =>
    dishIds.map((dishId) => [dishId, { image: foodImages[imageName], tint }] as const),
  ),
);

/** Returns the artwork of dishId, or of category when dishId is absent or has none. */
export function getFoodArtwork(category: Category, dishId?: string | null): Artwork {
  return (dishId ? artworkByDishId.get(dishId) : undefined) ?? categoryArtwork[category];
}
