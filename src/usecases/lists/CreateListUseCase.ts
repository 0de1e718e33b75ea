import { requireValidName } from '../../domain/names';
import { DEFAULT_SORT_LEVELS } from '../../domain/view';
import type { Services } from '../../services/Services';

/** Creates an empty list and returns its id. */
export async function createList(
  services: Services,
  name: string,
): Promise<string> {
  requireValidName(name);
  const id = services.createId();
  await services.records.write([
    {
      type: 'contact_list',
      id,
      payload: {
        name: name.trim(),
        createdAt: services.adapters.clock.now(),
        sortLevels: DEFAULT_SORT_LEVELS,
        deletedAt: null,
      },
    },
  ]);
  return id;
}
