import {groupRows} from '@domain/groupRows';
import {MAX_NAME_LENGTH} from '@domain/labels';
import {normalizeText} from '@domain/text';

export interface NamedLabel {
  id: string;
  name: string;
  archived: boolean;
}

/** A category, kind or pay-with source that a file names. */
export interface LabelMatch {
  /** The normalized name. */
  key: string;
  name: string;
  /** The cells that have this key. */
  spellings: string[];
  rowCount: number;
  /** The stored label of that name, if any. */
  labelId: string | null;
}

/** Cuts between code points, so that no emoji is split. */
export function truncateName(text: string): string {
  return Array.from(text.trim()).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/**
 * Matches `cells`, one for each row, with `labels`, most frequent first. A label may be listed
 * once for each of its names. An active label is preferred to an archived one.
 */
export function matchLabels(
  cells: readonly (string | null)[],
  labels: readonly NamedLabel[],
): LabelMatch[] {
  const labelsByKey = groupRows(labels, label => normalizeText(label.name));
  const matchByKey = new Map<string, LabelMatch>();
  for (const [cell, equalCells] of groupRows(cells, value => value)) {
    if (cell !== null) {
      const name = truncateName(cell);
      const key = normalizeText(name);
      const candidates = labelsByKey.get(key) ?? [];
      const labelId = (candidates.find(label => !label.archived) ?? candidates[0])?.id ?? null;
      const match = matchByKey.get(key) ?? {key, name, spellings: [], rowCount: 0, labelId};
      match.spellings.push(cell);
      match.rowCount += equalCells.length;
      matchByKey.set(key, match);
    }
  }
  return [...matchByKey.values()].sort((first, second) => second.rowCount - first.rowCount);
}
