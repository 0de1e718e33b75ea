import type { RecordChange } from '../../domain/record';
import {
  createDismissedPairWrite,
  createDismissedValueWrite,
} from '../../domain/recordWrites';
import type { Services } from '../../services/Services';

export function dismissPair(
  services: Services,
  listId: string,
  contactIds: [string, string],
): Promise<RecordChange[]> {
  return services.records.write([createDismissedPairWrite(listId, contactIds)]);
}

export function dismissSharedValue(
  services: Services,
  listId: string,
  matchKey: string,
): Promise<RecordChange[]> {
  return services.records.write([createDismissedValueWrite(listId, matchKey)]);
}
