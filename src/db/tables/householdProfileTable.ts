import type {HouseholdProfile} from '@domain/household/profile';

import {defineTable} from './defineTable';

export const householdProfileTable = defineTable<HouseholdProfile>({
  name: 'householdProfiles',
  columns: ['senderId', 'displayName', 'selection'],
});
