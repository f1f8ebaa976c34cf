import bacon from '@lobehub/fluent-emoji-3d/assets/1f953.webp';
import bagel from '@lobehub/fluent-emoji-3d/assets/1f96f.webp';
import beerMugs from '@lobehub/fluent-emoji-3d/assets/1f37b.webp';
import bentoBox from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import bowlWithSpoon from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import cocktailGlass from '@lobehub/fluent-emoji-3d/assets/1f378.webp';
import cookedRice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import crab from '@lobehub/fluent-emoji-3d/assets/1f980.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import curryRice from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import cutOfMeat from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import dumpling from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import friedShrimp from '@lobehub/fluent-emoji-3d/assets/1f364.webp';
import greenSalad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import hamburger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import hotBeverage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import hotPepper from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import meatOnBone from '@lobehub/fluent-emoji-3d/assets/1f356.webp';
import moonCake from '@lobehub/fluent-emoji-3d/assets/1f96e.webp';
import noodleBowl from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import octopus from '@lobehub/fluent-emoji-3d/assets/1f419.webp';
import oden from '@lobehub/fluent-emoji-3d/assets/1f362.webp';
import oyster from '@lobehub/fluent-emoji-3d/assets/1f9aa.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import paperLantern from '@lobehub/fluent-emoji-3d/assets/1f3ee.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import potOfFood from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import poultryLeg from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import riceBall from '@lobehub/fluent-emoji-3d/assets/1f359.webp';
import sake from '@lobehub/fluent-emoji-3d/assets/1f376.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import shallowPan from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import shavedIce from '@lobehub/fluent-emoji-3d/assets/1f367.webp';
import shortcake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import shrimp from '@lobehub/fluent-emoji-3d/assets/1f990.webp';
import softIceCream from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import spaghetti from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import spiralShell from '@lobehub/fluent-emoji-3d/assets/1f41a.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import takeoutBox from '@lobehub/fluent-emoji-3d/assets/1f961.webp';
import teacup from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import tumbler from '@lobehub/fluent-emoji-3d/assets/1f943.webp';
import wineGlass from '@lobehub/fluent-emoji-3d/assets/1f377.webp';

export const foodImages = {
  bacon,
  bagel,
  beerMugs,
  bentoBox,
  bowlWithSpoon,
  cocktailGlass,
  cookedRice,
  crab,
  croissant,
  curryRice,
  cutOfMeat,
  dumpling,
  fish,
  friedShrimp,
  greenSalad,
  hamburger,
  hotBeverage,
  hotPepper,
  meatOnBone,
  moonCake,
  noodleBowl,
  octopus,
  oden,
  oyster,
  pancakes,
  paperLantern,
  pizza,
  plate,
  potOfFood,
  poultryLeg,
  riceBall,
  sake,
  sandwich,
  shallowPan,
  shavedIce,
  shortcake,
  shrimp,
  softIceCream,
  spaghetti,
  spiralShell,
  sushi,
  taco,
  takeoutBox,
  teacup,
  tumbler,
  wineGlass,
};
