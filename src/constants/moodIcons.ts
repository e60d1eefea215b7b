import type {Mood} from '@domain/types';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faFaceFrownOpen} from '@fortawesome/free-solid-svg-icons/faFaceFrownOpen';
import {faFaceGrimace} from '@fortawesome/free-solid-svg-icons/faFaceGrimace';
import {faFaceGrinStars} from '@fortawesome/free-solid-svg-icons/faFaceGrinStars';
import {faFaceLaughBeam} from '@fortawesome/free-solid-svg-icons/faFaceLaughBeam';
import {faFaceMeh} from '@fortawesome/free-solid-svg-icons/faFaceMeh';
import {faFaceSadTear} from '@fortawesome/free-solid-svg-icons/faFaceSadTear';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faFaceTired} from '@fortawesome/free-solid-svg-icons/faFaceTired';

export const MOOD_ICONS: Record<Mood, IconDefinition> = {
  calm: faFaceSmile,
  happy: faFaceLaughBeam,
  celebrating: faFaceGrinStars,
  stressed: faFaceGrimace,
  sad: faFaceSadTear,
  anxious: faFaceFrownOpen,
  bored: faFaceMeh,
  tired: faFaceTired,
};
