import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { ColumnType, Field } from './field';
import type { ColumnSetting, WidthClass } from './layout';
import { LIMITS } from './limits';
import type { SortLevel } from './view';

/** A field with its layout setting. */
export interface Column {
  field: Field;
  visible: boolean;
  width: number;
}

/** A custom field that the layout does not name yet is shown while fewer columns than this are visible. */
const MAX_AUTOMATIC_COLUMN_COUNT = 12;
/** The number of custom fields that come before the phone number in a default layout. */
const LEADING_CUSTOM_FIELD_COUNT = 3;
const DEFAULT_VISIBLE_KEYS = ['name', 'company', 'phone', 'email', 'city'];

// On a phone, the name and the mark box fit in the pinned 60% of a 360 pt window.
const NAME_WIDTHS = { phone: 164, tablet: 200, desktop: 220 };
const WIDTHS_BY_KEY: Record<string, number> = {
  company: 170,
  title: 170,
  region: 110,
  postcode: 120,
};
const WIDTHS_BY_TYPE: Record<Exclude<ColumnType, 'name'>, number> = {
  text: 130,
  multiline: 220,
  number: 110,
  date: 120,
  datetime: 180,
  bool: 90,
  single: 80,
  multi: 180,
  phone: 170,
  email: 260,
  url: 200,
  address: 280,
  groups: 180,
  notes: 280,
};
const AVERAGE_CHARACTER_WIDTH = 6.5;
/** The padding and icons of a header, or the padding of a cell and its tag. */
const LABEL_PADDING = 42;
const MAX_DEFAULT_LABEL_WIDTH = 200;

export function clampColumnWidth(width: number): number {
  return clamp(Math.round(width), LIMITS.minColumnWidth, LIMITS.maxColumnWidth);
}

function getDefaultWidth(field: Field, widthClass: WidthClass): number {
  if (field.type === 'name') {
    return NAME_WIDTHS[widthClass];
  }
  const labels = [field.label, ...(field.customField?.choices ?? [])];
  const labelWidth =
    Math.max(...labels.map(label => label.length)) * AVERAGE_CHARACTER_WIDTH +
    LABEL_PADDING;
  return Math.max(
    WIDTHS_BY_KEY[field.key] ?? WIDTHS_BY_TYPE[field.type],
    Math.min(Math.ceil(labelWidth), MAX_DEFAULT_LABEL_WIDTH),
  );
}

function getDefaultOrder(fields: Field[], widthClass: WidthClass): Field[] {
  const customFields = fields.filter(field => field.customField);
  const customKeys = customFields.map(field => field.key);
  // A tag is narrow enough to leave room for the company on a phone.
  const hasLeadingTag =
    widthClass === 'phone' && customFields[0]?.type === 'single';
  const keys = [
    'name',
    ...(hasLeadingTag ? [customKeys[0]] : []),
    'company',
    ...customKeys.slice(0, LEADING_CUSTOM_FIELD_COUNT),
    ...DEFAULT_VISIBLE_KEYS,
    ...customKeys,
  ];
  return sortBy(fields, ({ key }) =>
    keys.includes(key) ? keys.indexOf(key) : keys.length,
  );
}

function renumberSettings(settings: ColumnSetting[]): ColumnSetting[] {
  return settings.map((setting, order) => ({ ...setting, order }));
}

/**
 * Returns `storedSettings` in order, followed by defaults for the other `fields`, with at least one field visible.
 * The setting of an unknown field stays, because the field can arrive by sync or return by Undo.
 */
export function completeSettings(
  storedSettings: ColumnSetting[],
  fields: Field[],
  widthClass: WidthClass,
): ColumnSetting[] {
  const settings = uniqBy(sortBy(storedSettings, 'order'), 'fieldKey');
  const fieldKeys = new Set(fields.map(field => field.key));
  const storedKeys = new Set(settings.map(setting => setting.fieldKey));
  let visibleCount = settings.filter(
    setting => setting.visible && fieldKeys.has(setting.fieldKey),
  ).length;
  for (const field of getDefaultOrder(fields, widthClass)) {
    if (!storedKeys.has(field.key)) {
      const visible = field.customField
        ? visibleCount < MAX_AUTOMATIC_COLUMN_COUNT
        : DEFAULT_VISIBLE_KEYS.includes(field.key);
      visibleCount += Number(visible);
      const width = getDefaultWidth(field, widthClass);
      settings.push({ fieldKey: field.key, visible, order: 0, width });
    }
  }
  return renumberSettings(
    visibleCount > 0
      ? settings
      : updateSetting(settings, 'name', { visible: true }),
  );
}

/** Returns the columns of the `settings` whose field exists, hidden ones included. */
export function resolveColumns(
  settings: ColumnSetting[],
  fields: Field[],
): Column[] {
  const fieldsByKey = new Map(fields.map(field => [field.key, field]));
  return settings.flatMap(({ fieldKey, visible, width }) => {
    const field = fieldsByKey.get(fieldKey);
    return field ? { field, visible, width: clampColumnWidth(width) } : [];
  });
}

export function updateSetting(
  settings: ColumnSetting[],
  fieldKey: string,
  changes: Partial<Pick<ColumnSetting, 'visible' | 'width'>>,
): ColumnSetting[] {
  return settings.map(setting =>
    setting.fieldKey === fieldKey ? { ...setting, ...changes } : setting,
  );
}

/** Moves the setting of `fieldKey` to the index of `targetKey`. */
export function moveSetting(
  settings: ColumnSetting[],
  fieldKey: string,
  targetKey: string,
): ColumnSetting[] {
  const keys = settings.map(setting => setting.fieldKey);
  if (!keys.includes(fieldKey) || !keys.includes(targetKey)) {
    return settings;
  }
  const movedSettings = [...settings];
  const [setting] = movedSettings.splice(keys.indexOf(fieldKey), 1);
  movedSettings.splice(keys.indexOf(targetKey), 0, setting);
  return renumberSettings(movedSettings);
}

/** Returns the sort after a tap on the header of `fieldKey`: ascending, descending, then none. */
export function cycleSort(levels: SortLevel[], fieldKey: string): SortLevel[] {
  if (levels[0]?.fieldKey !== fieldKey) {
    return [{ fieldKey, direction: 'asc' }];
  }
  return levels[0].direction === 'asc' ? [{ fieldKey, direction: 'desc' }] : [];
}
