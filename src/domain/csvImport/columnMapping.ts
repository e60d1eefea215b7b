import type {ColumnOverrides, CsvField} from './types';

/** A file has either one amount column, or one for each direction. */
const EXCLUDED_FIELDS: Partial<Record<CsvField, ColumnOverrides>> = {
  amount: {outflow: null, inflow: null},
  outflow: {amount: null},
};

/** Maps `field` to the column `index`, and unmaps the field that had it. Null unmaps `field`. */
export function assignColumn(
  mapping: ColumnOverrides,
  field: CsvField,
  index: number | null,
): ColumnOverrides {
  if (index === null) {
    return {...mapping, [field]: null};
  }
  const otherEntries = Object.entries(mapping).map(([name, value]) => [
    name,
    value === index ? null : value,
  ]);
  return {...Object.fromEntries(otherEntries), ...EXCLUDED_FIELDS[field], [field]: index};
}
