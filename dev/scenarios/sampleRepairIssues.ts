import type {Services} from '@services/Services';

export async function seedSampleRepairIssues(_services: Services): Promise<void> {}
