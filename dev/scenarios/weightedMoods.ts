import {type Mood, MOODS} from '@domain/types';

/** Repeats each mood `weights[mood]` times, so that a uniform pick follows `weights`. */
export function listWeightedMoods(weights: Record<Mood, number>): Mood[] {
  return MOODS.flatMap(mood => Array<Mood>(weights[mood]).fill(mood));
}
