import type {Services} from '@services/Services';

import {seedExtremeJournal} from './extremeJournal';
import {seedSampleJournal} from './sampleJournal';

type Seeder = (services: Services) => Promise<void>;

const SEEDERS_BY_SCENARIO: Record<string, Seeder[]> = {
  empty: [],
  sample: [seedSampleJournal],
  extreme: [seedSampleJournal, seedExtremeJournal],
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
