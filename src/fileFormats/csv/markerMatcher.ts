import type {CsvSkipReason} from '@domain/csvImport/types';
import {memoize} from '@domain/memoize';

import {normalizeCell} from './cells/textCell';
import {type CsvLayout, getCell} from './layout';
import {type CellCondition, DEFAULT_MARKERS} from './tables/rowMarkers';

/** Returns a function that gives the reason of the first row marker that `cells` match. */
export function createMarkerMatcher({
  format,
  mapping,
}: CsvLayout): (cells: string[]) => CsvSkipReason | null {
  const markers = (format.rowMarkers ?? DEFAULT_MARKERS).filter(({field}) => field in mapping);
  // Most rows match no marker, which one cached lookup per column establishes.
  const columnFilters = [...new Set(markers.map(({field}) => field))].map(field => {
    const fieldMarkers = markers.filter(marker => marker.field === field);
    const isMarkedCell = memoize(cell => {
      const normalizedCell = normalizeCell(cell);
      return fieldMarkers.some(({pattern}) => pattern.test(normalizedCell));
    });
    return (cells: string[]) => isMarkedCell(getCell(cells, mapping[field]));
  });

  return cells => {
    if (!columnFilters.some(hasMarkedCell => hasMarkedCell(cells))) {
      return null;
    }
    const matchesCondition = ({field, pattern}: CellCondition) =>
      pattern.test(normalizeCell(getCell(cells, mapping[field])));
    const firstMatch = markers.find(
      marker =>
        matchesCondition(marker) &&
        (!marker.secondCondition || matchesCondition(marker.secondCondition)),
    );
    return firstMatch?.reason ?? null;
  };
}
