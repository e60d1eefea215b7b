import type {Services} from '@services/Services';

export async function seedSampleHousehold(_services: Services): Promise<void> {}

export async function seedExtremeHousehold(_services: Services): Promise<void> {}
