import {normalizeText} from '@domain/text';
import type {MoodEntry} from '@domain/types';

export type MoodMapping = Pick<MoodEntry, 'mood' | 'intensity'>;

/** Daylio's five default moods and common custom ones, in English, Spanish, German and French. */
const DEFAULT_MAPPINGS: (MoodMapping & {names: string[]})[] = [
  {mood: 'celebrating', intensity: 5, names: ['rad', 'amazing', 'increible', 'genial', 'super']},
  {mood: 'celebrating', intensity: 3, names: ['celebrating', 'excited', 'proud']},
  {mood: 'happy', intensity: 3, names: ['good', 'happy', 'great', 'bien', 'feliz', 'gut']},
  {mood: 'calm', intensity: 3, names: ['calm', 'relaxed', 'content', 'tranquilo', 'tranquila']},
  {mood: 'calm', intensity: 2, names: ['ok', 'okay', 'fine', 'normal']},
  {mood: 'bored', intensity: 2, names: ['meh', 'regular', 'bof', 'mouais']},
  {mood: 'bored', intensity: 3, names: ['bored', 'aburrido', 'aburrida', 'gelangweilt']},
  {mood: 'tired', intensity: 3, names: ['tired', 'sleepy', 'cansado', 'cansada', 'mude']},
  {mood: 'stressed', intensity: 3, names: ['stressed', 'estresado', 'estresada', 'gestresst']},
  {mood: 'anxious', intensity: 3, names: ['anxious', 'nervous', 'worried', 'ansioso', 'ansiosa']},
  {mood: 'sad', intensity: 3, names: ['bad', 'sad', 'mal', 'triste', 'schlecht', 'mauvais']},
  {mood: 'sad', intensity: 5, names: ['awful', 'terrible', 'horrible', 'fatal', 'mies']},
];

/** Returns null when `moodName` has no default, so the user must choose its mood. */
export function findDefaultMoodMapping(moodName: string): MoodMapping | null {
  const normalizedName = normalizeText(moodName);
  const mapping = DEFAULT_MAPPINGS.find(({names}) => names.includes(normalizedName));
  return mapping ? {mood: mapping.mood, intensity: mapping.intensity} : null;
}
