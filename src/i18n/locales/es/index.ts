import backup from './backup.json';
import bills from './bills.json';
import common from './common.json';
import csv from './csv.json';
import currencies from './currencies.json';
import expenses from './expenses.json';
import history from './history.json';
import household from './household.json';
import insights from './insights.json';
import journal from './journal.json';
import labels from './labels.json';
import moods from './moods.json';
import navigation from './navigation.json';
import onboarding from './onboarding.json';
import receipts from './receipts.json';
import reminders from './reminders.json';
import repair from './repair.json';
import settings from './settings.json';
import today from './today.json';

export const es = {
  backup,
  bills,
  common,
  csv,
  currencies,
  expenses,
  history,
  household,
  insights,
  journal,
  labels,
  moods,
  navigation,
  onboarding,
  receipts,
  reminders,
  repair,
  settings,
  today,
};
