import partition from 'lodash/partition';
import type { Field } from '../../domain/field';
import { Menu, MenuProps } from '../ui';
import { getFieldIcon } from './getFieldIcon';

interface FieldMenuProps extends Omit<MenuProps, 'sections'> {
  fields: Field[];
  selectedKey?: string | null;
  onSelect(field: Field): void;
}

/** A Menu that picks one of `fields`. Its `items`, such as "All fields", come first. */
export function FieldMenu({
  fields,
  selectedKey,
  onSelect,
  ...menuProps
}: FieldMenuProps) {
  const items = fields.map(field => ({
    label: field.label,
    icon: getFieldIcon(field),
    isChecked: field.key === selectedKey,
    isCustom: field.customField !== null,
    onPress: () => onSelect(field),
  }));
  const [customItems, builtInItems] = partition(items, item => item.isCustom);
  return (
    <Menu
      sections={[
        { title: 'Custom fields', items: customItems },
        { title: 'Contact fields', items: builtInItems },
      ]}
      {...menuProps}
    />
  );
}
