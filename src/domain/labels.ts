import {AppError} from './AppError';

export const MAX_NAME_LENGTH = 80;

/** Returns `name` trimmed. Throws AppError `nameRequired` when nothing remains. */
export function requireName(name: string): string {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    throw new AppError('nameRequired', 'name must not be blank');
  }
  return trimmedName;
}

/** Returns the labels that a picker offers: the active ones, and the selected one even if archived. */
export function filterSelectableLabels<Label extends {id: string; archived: boolean}>(
  labels: readonly Label[],
  selectedId: string | null,
): Label[] {
  return labels.filter(label => !label.archived || label.id === selectedId);
}
