import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {faIceCream} from '@fortawesome/free-solid-svg-icons/faIceCream';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';

const BUILT_IN_KIND_ICONS: Record<string, IconDefinition> = {
  need: faCircleCheck,
  want: faHeart,
  treat: faIceCream,
  impulse: faBolt,
  gift: faGift,
};

export function getKindIcon(kindId: string): IconDefinition {
  return BUILT_IN_KIND_ICONS[kindId] ?? faTag;
}
