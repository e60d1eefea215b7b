import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBabyCarriage} from '@fortawesome/free-solid-svg-icons/faBabyCarriage';
import {faBagShopping} from '@fortawesome/free-solid-svg-icons/faBagShopping';
import {faBasketShopping} from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import {faBicycle} from '@fortawesome/free-solid-svg-icons/faBicycle';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faBook} from '@fortawesome/free-solid-svg-icons/faBook';
import {faBriefcase} from '@fortawesome/free-solid-svg-icons/faBriefcase';
import {faCar} from '@fortawesome/free-solid-svg-icons/faCar';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faCouch} from '@fortawesome/free-solid-svg-icons/faCouch';
import {faDroplet} from '@fortawesome/free-solid-svg-icons/faDroplet';
import {faDumbbell} from '@fortawesome/free-solid-svg-icons/faDumbbell';
import {faGamepad} from '@fortawesome/free-solid-svg-icons/faGamepad';
import {faGasPump} from '@fortawesome/free-solid-svg-icons/faGasPump';
import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faGraduationCap} from '@fortawesome/free-solid-svg-icons/faGraduationCap';
import {faHandHoldingHeart} from '@fortawesome/free-solid-svg-icons/faHandHoldingHeart';
import {faHeartPulse} from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faLandmark} from '@fortawesome/free-solid-svg-icons/faLandmark';
import {faLaptop} from '@fortawesome/free-solid-svg-icons/faLaptop';
import {faMartiniGlass} from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faPaw} from '@fortawesome/free-solid-svg-icons/faPaw';
import {faPiggyBank} from '@fortawesome/free-solid-svg-icons/faPiggyBank';
import {faPills} from '@fortawesome/free-solid-svg-icons/faPills';
import {faPizzaSlice} from '@fortawesome/free-solid-svg-icons/faPizzaSlice';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {faScissors} from '@fortawesome/free-solid-svg-icons/faScissors';
import {faScrewdriverWrench} from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import {faSeedling} from '@fortawesome/free-solid-svg-icons/faSeedling';
import {faShapes} from '@fortawesome/free-solid-svg-icons/faShapes';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faShirt} from '@fortawesome/free-solid-svg-icons/faShirt';
import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {faTrainSubway} from '@fortawesome/free-solid-svg-icons/faTrainSubway';
import {faUmbrellaBeach} from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import {faUtensils} from '@fortawesome/free-solid-svg-icons/faUtensils';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';

/** The values of `Category.icon`. */
export const CATEGORY_ICONS: Record<string, IconDefinition> = {
  utensils: faUtensils,
  basketShopping: faBasketShopping,
  mugHot: faMugHot,
  martiniGlass: faMartiniGlass,
  pizzaSlice: faPizzaSlice,
  trainSubway: faTrainSubway,
  car: faCar,
  bicycle: faBicycle,
  gasPump: faGasPump,
  plane: faPlane,
  umbrellaBeach: faUmbrellaBeach,
  bagShopping: faBagShopping,
  shirt: faShirt,
  gift: faGift,
  scissors: faScissors,
  heartPulse: faHeartPulse,
  pills: faPills,
  dumbbell: faDumbbell,
  ticket: faTicket,
  gamepad: faGamepad,
  music: faMusic,
  book: faBook,
  graduationCap: faGraduationCap,
  house: faHouse,
  couch: faCouch,
  screwdriverWrench: faScrewdriverWrench,
  seedling: faSeedling,
  bolt: faBolt,
  droplet: faDroplet,
  wifi: faWifi,
  mobileScreen: faMobileScreen,
  repeat: faRepeat,
  paw: faPaw,
  babyCarriage: faBabyCarriage,
  briefcase: faBriefcase,
  chartLine: faChartLine,
  piggyBank: faPiggyBank,
  handHoldingHeart: faHandHoldingHeart,
  shieldHalved: faShieldHalved,
  landmark: faLandmark,
  laptop: faLaptop,
  shapes: faShapes,
};

/** An unknown `iconKey`, as an archive of a later release may hold, gets the icon of Other. */
export function getCategoryIcon(iconKey: string): IconDefinition {
  return CATEGORY_ICONS[iconKey] ?? faShapes;
}
