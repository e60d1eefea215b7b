import {BUILT_IN_CATEGORIES, BUILT_IN_KINDS} from '@data/builtInLabels';
import {normalizeText} from '@domain/text';
import type {TFunction} from 'i18next';

/** The form values that categories, kinds and pay-with sources share. */
export interface EditableLabel {
  id: string;
  name: string;
  archived: boolean;
}

/** A built-in label saved under its translated name keeps its built-in name, and stays translatable. */
export function toStoredName({id, name}: EditableLabel, t: TFunction): string {
  const builtIn = [
    ...BUILT_IN_CATEGORIES.map(label => ({
      ...label,
      translation: t(`labels.categories.${label.id}`),
    })),
    ...BUILT_IN_KINDS.map(label => ({...label, translation: t(`labels.kinds.${label.id}`)})),
  ].find(label => label.id === id && label.translation === name.trim());
  return builtIn?.name ?? name;
}

/** A label may keep a name that it already shares, as it can after two journals are merged. */
export function isNameTaken({id, name}: EditableLabel, labels: readonly EditableLabel[]): boolean {
  const matches = labels.filter(label => normalizeText(label.name) === normalizeText(name));
  return matches.length > 0 && matches.every(label => label.id !== id);
}
