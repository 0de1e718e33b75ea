import type { RecordChange } from '../../domain/record';
import type { Services } from '../../services/Services';

export function reorderFields(
  services: Services,
  fieldIds: string[],
): Promise<RecordChange[]> {
  return services.records.write(
    fieldIds.map((id, order) => ({
      type: 'custom_field',
      id,
      patch: { order },
    })),
  );
}
