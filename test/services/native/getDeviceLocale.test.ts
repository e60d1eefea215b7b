import {getDeviceLocale} from '@services/native/getDeviceLocale';
import {getCalendars, getLocales} from 'expo-localization';

jest.mock('expo-localization', () => ({
  Weekday: {SUNDAY: 1, MONDAY: 2},
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

beforeEach(() => {
  getLocales.mockReturnValue([
    {languageTag: 'es-ES', currencyCode: 'EUR'},
    {languageTag: 'en-US', currencyCode: 'USD'},
  ]);
  getCalendars.mockReturnValue([{firstWeekday: 2, uses24hourClock: true}]);
});

it('returns the preferred locale', () => {
  expect(getDeviceLocale()).toEqual({
    languageTag: 'es-ES',
    currencyCode: 'EUR',
    firstWeekdayIndex: 1,
    uses24HourClock: true,
  });
});

it.each([
  [1, 0],
  [7, 6],
])('maps firstWeekday %i to firstWeekdayIndex %i', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{firstWeekday, uses24hourClock: false}]);

  expect(getDeviceLocale().firstWeekdayIndex).toBe(expectedIndex);
});

it('removes the Unicode extension from languageTag', () => {
  getLocales.mockReturnValue([{languageTag: 'en-US-u-fw-mon-mu-celsius', currencyCode: 'USD'}]);

  expect(getDeviceLocale().languageTag).toBe('en-US');
});
