import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createNodeServices, type NodeServices} from './createNodeServices';

/** Passes `operation` a new directory, and deletes it when `operation` settles. */
export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'spentiment-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** Passes `operation` an empty journal on disk, and deletes it when `operation` settles. */
export function runWithTemporaryServices<Result>(
  operation: (services: NodeServices) => Promise<Result>,
): Promise<Result> {
  return runInTemporaryDirectory(async dataDirectory => {
    const services = await createNodeServices(dataDirectory);
    try {
      return await operation(services);
    } finally {
      await services.repository.close();
    }
  });
}
