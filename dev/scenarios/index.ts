import type {Services} from '@services/Services';

import {seedExtremeJournal} from './extremeJournal';
import {seedLargeJournal} from './largeJournal';
import {seedExtremeBills, seedSampleBills} from './sampleBills';
import {seedExtremeHousehold, seedSampleHousehold} from './sampleHousehold';
import {seedSampleJournal} from './sampleJournal';
import {seedSampleRepairIssues} from './sampleRepairIssues';

type Seeder = (services: Services) => Promise<void>;

const SAMPLE_SEEDERS = [
  seedSampleJournal,
  seedSampleBills,
  seedSampleHousehold,
  seedSampleRepairIssues,
];

const SEEDERS_BY_SCENARIO: Record<string, Seeder[]> = {
  empty: [],
  sample: SAMPLE_SEEDERS,
  large: [services => seedLargeJournal(services, {expenseCount: 100_000, yearCount: 10})],
  extreme: [...SAMPLE_SEEDERS, seedExtremeJournal, seedExtremeBills, seedExtremeHousehold],
};

/** Completes onboarding and writes the data of `scenarioName`. */
export async function seedScenario(services: Services, scenarioName: string): Promise<void> {
  const seeders = SEEDERS_BY_SCENARIO[scenarioName];
  if (!seeders) {
    throw new Error(
      `scenario must be one of ${Object.keys(SEEDERS_BY_SCENARIO)}, received ${scenarioName}`,
    );
  }
  await services.repository.open();
  await services.settingsStorage.updateSettings({onboardingDone: true});
  for (const seedData of seeders) {
    await seedData(services);
  }
}
