import isEqual from 'lodash/isEqual';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { getFieldTypeIcon } from '../../components/fields/getFieldIcon';
import type { IconName } from '../../components/ui';
import {
  CustomField,
  FIELD_TYPE_LABELS,
  FIELD_TYPES,
} from '../../domain/customField';
import type { MethodKind } from '../../domain/method';
import { METHOD_KIND_NAMES, SUGGESTED_LABELS } from '../../domain/methodLabels';
import { createUniqueName } from '../../domain/names';
import { foldText, joinParts } from '../../domain/text';
import type {
  ColumnMapping,
  FieldMapping,
  MethodMapping,
  MethodPart,
  SimpleTarget,
} from '../../formats/csv/ColumnMapping';

export interface MappingOption {
  label: string;
  icon: IconName;
  mapping: ColumnMapping;
  isSelected: boolean;
}

export interface MappingSection {
  title?: string;
  options: MappingOption[];
}

const SIMPLE_TARGETS: Record<SimpleTarget, [string, IconName]> = {
  ignore: ['Don’t import', 'cancel'],
  givenName: ['First name', 'account-outline'],
  middleName: ['Middle name', 'account-outline'],
  familyName: ['Last name', 'account-outline'],
  fullName: ['Full name', 'account-outline'],
  company: ['Company', 'domain'],
  title: ['Job title', 'briefcase-outline'],
  birthday: ['Birthday', 'cake-variant-outline'],
  birthYear: ['Birth year', 'cake-variant-outline'],
  birthMonth: ['Birth month', 'cake-variant-outline'],
  birthDay: ['Day of birth', 'cake-variant-outline'],
  groups: ['Groups', 'account-multiple-outline'],
  notes: ['Notes', 'text'],
  richNotes: ['Formatted notes', 'format-bold'],
  detail: ['Line in the notes', 'playlist-plus'],
};

const ADDRESS_PARTS = [
  'street',
  'houseNumber',
  'city',
  'region',
  'postcode',
  'country',
] as const;

function getMethodName({ kind, part }: MethodMapping): string {
  if (part === 'label' || part === 'preferred') {
    return part === 'label'
      ? `${METHOD_KIND_NAMES[kind]} label`
      : `Preferred ${METHOD_KIND_NAMES[kind].toLowerCase()}`;
  }
  return part === 'value'
    ? METHOD_KIND_NAMES[kind]
    : upperFirst(lowerCase(part));
}

function findExistingField(
  { field }: FieldMapping,
  fields: CustomField[],
): CustomField | undefined {
  return fields.find(
    ({ name, type }) =>
      type === field.type && foldText(name) === foldText(field.name),
  );
}

/** Returns what a column's row shows of `mapping`. */
export function describeMapping(
  mapping: ColumnMapping,
  fields: CustomField[],
): string {
  switch (mapping.target) {
    case 'method':
      return joinParts([getMethodName(mapping), mapping.label], ' · ');
    case 'field':
      return (
        findExistingField(mapping, fields)?.name ??
        `New field · ${FIELD_TYPE_LABELS[mapping.field.type]}`
      );
    default:
      return SIMPLE_TARGETS[mapping.target][0];
  }
}

/** Returns the menu of the column `header`, whose mapping is `current`. `fields` are the list's. */
export function listMappingSections(
  header: string,
  current: ColumnMapping,
  fields: CustomField[],
): MappingSection[] {
  const currentMethod = current.target === 'method' ? current : null;
  const currentField = current.target === 'field' ? current : null;
  const existingField = currentField && findExistingField(currentField, fields);
  const isCanonical = currentField?.isCanonical ?? false;
  const newFieldName = createUniqueName(
    currentField?.field.name ?? header.replace(/\s+/g, ' '),
    fields.map(field => field.name),
  );

  const createTargetOption = (target: SimpleTarget): MappingOption => {
    const [label, icon] = SIMPLE_TARGETS[target];
    return {
      label,
      icon,
      mapping: { target },
      isSelected: current.target === target,
    };
  };
  const createMethodOption = (
    kind: MethodKind,
    part: MethodPart,
  ): MappingOption => {
    const { label = '', number = '' } =
      currentMethod?.kind === kind ? currentMethod : {};
    const mapping: MethodMapping = {
      target: 'method',
      kind,
      part,
      label,
      number,
    };
    return {
      label: getMethodName(mapping),
      icon: getFieldTypeIcon(kind),
      mapping,
      isSelected: isEqual(mapping, current),
    };
  };
  const labelOptions = currentMethod
    ? ['', ...SUGGESTED_LABELS[currentMethod.kind]].map(
        (label): MappingOption => ({
          label: label || 'No label',
          icon: 'tag-outline',
          mapping: { ...currentMethod, label },
          isSelected: label === currentMethod.label,
        }),
      )
    : [];
  const newFieldSection = {
    title: `New field “${newFieldName}”`,
    options: FIELD_TYPES.map(
      (type): MappingOption => ({
        label: FIELD_TYPE_LABELS[type],
        icon: getFieldTypeIcon(type),
        mapping:
          !existingField && currentField?.field.type === type
            ? currentField
            : {
                target: 'field',
                field: { name: newFieldName, type, choices: [] },
                isCanonical,
              },
        isSelected: !existingField && currentField?.field.type === type,
      }),
    ),
  };
  const fieldSection = {
    title: 'Custom fields',
    options: fields.map(
      (field): MappingOption => ({
        label: field.name,
        icon: getFieldTypeIcon(field.type),
        mapping: { target: 'field', field, isCanonical },
        isSelected: field === existingField,
      }),
    ),
  };
  const builtInSections = [
    {
      title: 'Name and work',
      options: (
        [
          'givenName',
          'middleName',
          'familyName',
          'fullName',
          'company',
          'title',
        ] as const
      ).map(createTargetOption),
    },
    {
      title: 'Contact',
      options: (['phone', 'email', 'url'] as const).map(kind =>
        createMethodOption(kind, 'value'),
      ),
    },
    {
      title: 'Address',
      options: [...ADDRESS_PARTS, 'value' as const].map(part =>
        createMethodOption('address', part),
      ),
    },
    {
      title: 'More',
      options: (['birthday', 'groups', 'notes', 'detail'] as const).map(
        createTargetOption,
      ),
    },
  ];
  const fieldSections = existingField
    ? [fieldSection, newFieldSection]
    : [newFieldSection, fieldSection];
  // What refines the current choice comes first.
  return [
    { options: [createTargetOption('ignore')] },
    { title: 'Label', options: labelOptions },
    ...(currentField
      ? [...fieldSections, ...builtInSections]
      : [...builtInSections, ...fieldSections]),
  ];
}
