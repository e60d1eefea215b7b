import type {TimeOfDay} from '@domain/types';

export interface TimeCell {
  timeOfDay: TimeOfDay;
  /** `Z` or `±HH:mm`; null for a wall-clock time. */
  utcOffset: string | null;
}

const TIME =
  /^(\d\d?)[:.h]([0-5]\d)(?::[0-5]\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|gmt)?(?:([-+][01]\d):?([0-5]\d)?)?$/i;

function convertTo24Hours(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined || hour > 12) {
    return hour;
  }
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Parses `14:58`, `6:50 pm`, `23:45:10.431` or `16:23:13+00:00`. Returns null for other text. */
export function parseTimeCell(text: string): TimeCell | null {
  const match = TIME.exec(text);
  if (!match) {
    return null;
  }
  const [, hourText, minute, meridiem, utcName, offsetHours, offsetMinutes = '00'] = match;
  const hour = convertTo24Hours(Number(hourText), meridiem);
  if (hour > 23) {
    return null;
  }
  const timeOfDay = `${String(hour).padStart(2, '0')}:${minute}`;
  if (offsetHours) {
    return {timeOfDay, utcOffset: `${offsetHours}:${offsetMinutes}`};
  }
  return {timeOfDay, utcOffset: utcName ? 'Z' : null};
}
