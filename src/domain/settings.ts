import {z} from 'zod';

import {currencySchema} from './money/currencySchema';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'es'] as const;
export const DEFAULT_DAILY_REMINDER_TIME = '21:00';

/** Every field has a default, so settings stored by an earlier release stay readable. */
export const settingsSchema = z.object({
  homeCurrency: currencySchema.default('USD'),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  language: z.enum(LANGUAGE_PREFERENCES).default('system'),
  dailyReminderTime: z.iso.time({precision: -1}).nullable().default(null),
  areBillRemindersEnabled: z.boolean().default(true),
  isAppLockEnabled: z.boolean().default(false),
  onboardingDone: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];
export type LanguagePreference = Settings['language'];

export const INITIAL_SETTINGS: Settings = settingsSchema.parse({});
