import {getMonthRange} from '@domain/dates/calendarMonth';
import {HOUSEHOLD_PROFILE_ID, type HouseholdProfile} from '@domain/household/profile';
import {buildShareOptions, type ShareOption} from '@domain/household/shareOptions';
import type {CalendarMonth, CurrencyCode} from '@domain/types';
import type {Services} from '@services/Services';

export interface MonthShareOptions {
  /** Null until the user first saves a selection. */
  profile: HouseholdProfile | null;
  options: ShareOption[];
  homeCurrency: CurrencyCode;
}

/** A bill payment counts only under its bill, so a category never repeats or reveals one. */
export async function loadShareOptions(
  {repository, settingsStorage}: Services,
  month: CalendarMonth,
): Promise<MonthShareOptions> {
  const {homeCurrency} = await settingsStorage.loadSettings();
  const {totals} = repository;
  const range = getMonthRange(month);
  const spending = {
    categories: await repository.categories.listAll(),
    bills: await repository.bills.listAll(),
    categoryTotals: await totals.sumByGroup('category', {...range, isBillPayment: false}),
    billTotals: await totals.sumByGroup('bill', {...range, isBillPayment: true}),
  };
  return {
    profile: await repository.household.profiles.findById(HOUSEHOLD_PROFILE_ID),
    options: buildShareOptions(spending, homeCurrency),
    homeCurrency,
  };
}
