import {
  BuiltInFieldKey,
  ColumnType,
  Field,
  isBuiltInFieldKey,
} from '../../domain/field';
import type { IconName } from '../ui';

const ICONS_BY_TYPE: Record<ColumnType, IconName> = {
  text: 'format-text',
  multiline: 'text-long',
  number: 'pound',
  date: 'calendar-blank-outline',
  datetime: 'calendar-clock-outline',
  bool: 'toggle-switch-outline',
  single: 'chevron-down-circle-outline',
  multi: 'format-list-checks',
  name: 'account-outline',
  phone: 'phone-outline',
  email: 'email-outline',
  url: 'web',
  address: 'map-marker-outline',
  groups: 'account-multiple-outline',
  notes: 'text',
};

const ICONS_BY_KEY: Partial<Record<BuiltInFieldKey, IconName>> = {
  givenName: 'account-outline',
  middleName: 'account-outline',
  familyName: 'account-outline',
  company: 'domain',
  title: 'briefcase-outline',
  city: 'map-marker-outline',
  region: 'map-outline',
  postcode: 'mailbox-outline',
  country: 'earth',
  createdAt: 'calendar-plus-outline',
  updatedAt: 'calendar-edit-outline',
};

/** Returns the icon of a custom field type or a method kind. */
export function getFieldTypeIcon(type: ColumnType): IconName {
  return ICONS_BY_TYPE[type];
}

export function getFieldIcon({
  key,
  type,
}: Pick<Field, 'key' | 'type'>): IconName {
  return (isBuiltInFieldKey(key) && ICONS_BY_KEY[key]) || ICONS_BY_TYPE[type];
}
