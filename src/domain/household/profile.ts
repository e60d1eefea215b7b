import type {Entity} from '@domain/types';
import {z} from 'zod';

/** The id of the table's only row. */
export const HOUSEHOLD_PROFILE_ID = 'profile';

export const householdSelectionSchema = z.object({
  categoryIds: z.array(z.string()),
  billIds: z.array(z.string()),
});

export type HouseholdSelection = z.infer<typeof householdSelectionSchema>;

/** The user's identity in summary files, and what they share. */
export interface HouseholdProfile extends Entity {
  /** Random, and unrelated to the journal id. */
  senderId: string;
  displayName: string;
  /** JSON text that matches `householdSelectionSchema`. */
  selection: string;
}

export interface ProfileInput extends HouseholdSelection {
  displayName: string;
}

export function parseSelection(profile: HouseholdProfile): HouseholdSelection {
  return householdSelectionSchema.parse(JSON.parse(profile.selection));
}
