import {createEditStamp} from '@domain/entity';
import {HOUSEHOLD_PROFILE_ID, type ProfileInput} from '@domain/household/profile';
import {requireName} from '@domain/labels';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

export function saveHouseholdProfile(
  services: Services,
  {displayName, categoryIds, billIds}: ProfileInput,
): Promise<void> {
  return runWrite(services, async ({queries, now, generateId}) => {
    const storedProfile = await queries.household.profiles.findById(HOUSEHOLD_PROFILE_ID);
    await queries.household.profiles.save({
      id: HOUSEHOLD_PROFILE_ID,
      senderId: storedProfile?.senderId ?? generateId(),
      displayName: requireName(displayName),
      selection: JSON.stringify({categoryIds, billIds}),
      ...createEditStamp(now, storedProfile),
    });
  });
}
