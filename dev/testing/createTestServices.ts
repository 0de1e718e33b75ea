import { openServices, Services } from '../../src/services/Services';
import { createTestAdapters, TestAdapters } from './createTestAdapters';

export interface TestServices extends Services {
  adapters: TestAdapters;
}

/** Opens one device on a fresh, real SQLite database. Pass another device's `adapters` to restart that device. */
export async function createTestServices(
  overrides: Partial<TestAdapters> = {},
): Promise<TestServices> {
  const adapters = createTestAdapters(overrides);
  return { ...(await openServices(adapters)), adapters };
}
