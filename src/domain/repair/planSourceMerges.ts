import {groupRows} from '@domain/groupRows';
import type {PayWithSource} from '@domain/types';

interface SourceMerge {
  keptSource: PayWithSource;
  duplicateIds: string[];
}

/**
 * Keeps the row with the lowest id, so two journals that merge the same duplicates delete the same
 * rows. It takes the name and type of the first active source.
 */
function planMerge(duplicates: PayWithSource[]): SourceMerge {
  const keptRow = duplicates.reduce((lowest, source) => (source.id < lowest.id ? source : lowest));
  const {name, type, archived} = duplicates.find(source => !source.archived) ?? keptRow;
  return {
    keptSource: {...keptRow, name, type, archived},
    duplicateIds: duplicates.map(source => source.id).filter(id => id !== keptRow.id),
  };
}

/** Returns one merge for each `normalizedName` that two or more of `sources` share. */
export function planSourceMerges(sources: readonly PayWithSource[]): SourceMerge[] {
  return [...groupRows(sources, source => source.normalizedName).values()]
    .filter(group => group.length > 1)
    .map(planMerge);
}
