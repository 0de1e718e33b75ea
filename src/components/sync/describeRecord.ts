import { MethodPayload } from '../../domain/method';
import { METHOD_KIND_NAMES } from '../../domain/methodLabels';
import { isReadablePayload, Payload, RecordType } from '../../domain/record';
import { joinParts } from '../../domain/text';

const TYPE_NAMES: Record<RecordType, string> = {
  contact_list: 'List details',
  list_layout: 'Columns',
  custom_field: 'Custom field',
  group: 'Group',
  saved_search: 'Saved search',
  contact: 'Contact details',
  contact_method: 'Phone, e-mail, website or address',
  contact_mark: 'Mark',
  group_membership: 'Group membership',
  dismissed_duplicate: 'Dismissed duplicate',
  conflict: 'Overwritten edit',
};

/** Returns what a record is within its contact or list: "Phone · Mobile", "Group · Clients". */
export function describeRecord(type: string, payload: Payload | null): string {
  const typeName = Object.hasOwn(TYPE_NAMES, type)
    ? TYPE_NAMES[type as RecordType]
    : 'Other item';
  if (payload === null || !isReadablePayload(type, payload)) {
    return typeName;
  }
  if (type === 'contact_method') {
    const { kind, label } = payload as MethodPayload;
    return joinParts([METHOD_KIND_NAMES[kind], label], ' · ');
  }
  return type !== 'contact_list' && typeof payload.name === 'string'
    ? `${typeName} · ${payload.name}`
    : typeName;
}
