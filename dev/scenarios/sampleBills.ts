import type {Services} from '@services/Services';

export async function seedSampleBills(_services: Services): Promise<void> {}

export async function seedExtremeBills(_services: Services): Promise<void> {}
