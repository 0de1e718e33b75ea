import {
  completeSettings,
  cycleSort,
  moveSetting,
  resolveColumns,
  updateSetting,
} from './columns';
import type { CustomField, FieldType } from './customField';
import { Field, listFields } from './field';
import type { ColumnSetting } from './layout';

function createField(id: string, type: FieldType = 'text'): CustomField {
  return { id, listId: 'list', name: id, type, choices: [], order: 0 };
}

function getVisibleKeys(settings: ColumnSetting[], fields: Field[]): string[] {
  return resolveColumns(settings, fields)
    .filter(column => column.visible)
    .map(column => column.field.key);
}

const BUILT_IN_FIELDS = listFields([]);
const FIELDS = listFields([
  createField('tier', 'single'),
  createField('balance', 'number'),
]);

describe('completeSettings', () => {
  it.each([
    ['phone', ['name', 'tier', 'company', 'balance', 'phone', 'email', 'city']],
    [
      'desktop',
      ['name', 'company', 'tier', 'balance', 'phone', 'email', 'city'],
    ],
  ] as const)(
    'shows the custom fields in the default %s layout',
    (widthClass, expectedKeys) => {
      const settings = completeSettings([], FIELDS, widthClass);

      expect(getVisibleKeys(settings, FIELDS)).toEqual(expectedKeys);
    },
  );

  it('shows a new custom field after the stored columns', () => {
    const storedSettings = completeSettings([], BUILT_IN_FIELDS, 'phone');

    const settings = completeSettings(storedSettings, FIELDS, 'phone');

    expect(getVisibleKeys(settings, FIELDS).slice(-2)).toEqual([
      'tier',
      'balance',
    ]);
  });

  it('shows at most 12 columns of a list with 200 custom fields', () => {
    const fields = listFields(
      Array.from({ length: 200 }, (_, index) => createField(`field${index}`)),
    );

    const settings = completeSettings([], fields, 'desktop');

    expect(getVisibleKeys(settings, fields)).toHaveLength(12);
  });

  it('keeps the setting of a deleted field for when it returns', () => {
    const storedSettings = updateSetting(
      completeSettings([], FIELDS, 'phone'),
      'tier',
      { width: 333 },
    );

    const settings = completeSettings(storedSettings, BUILT_IN_FIELDS, 'phone');

    expect(getVisibleKeys(settings, BUILT_IN_FIELDS)).not.toContain('tier');
    expect(resolveColumns(settings, FIELDS)[1]).toMatchObject({
      field: { key: 'tier' },
      width: 333,
    });
  });

  it('shows the name when the only visible field was deleted', () => {
    const storedSettings = completeSettings([], FIELDS, 'phone').map(
      setting => ({ ...setting, visible: setting.fieldKey === 'tier' }),
    );

    const settings = completeSettings(storedSettings, BUILT_IN_FIELDS, 'phone');

    expect(getVisibleKeys(settings, BUILT_IN_FIELDS)).toEqual(['name']);
  });
});

describe('resolveColumns', () => {
  it.each([
    [5, 60],
    [9000, 600],
  ])('limits a stored width of %i to %i', (width, expectedWidth) => {
    const settings = [{ fieldKey: 'name', visible: true, order: 0, width }];

    expect(resolveColumns(settings, FIELDS)[0].width).toBe(expectedWidth);
  });
});

describe('moveSetting', () => {
  it.each([
    ['name', 'tier', ['company', 'tier', 'name']],
    ['tier', 'name', ['tier', 'name', 'company']],
  ])('moves %s to the index of %s', (fieldKey, targetKey, expectedKeys) => {
    const defaults = completeSettings([], FIELDS, 'desktop');

    const movedSettings = moveSetting(defaults, fieldKey, targetKey);

    const settings = completeSettings(movedSettings, FIELDS, 'desktop');
    expect(getVisibleKeys(settings, FIELDS).slice(0, 3)).toEqual(expectedKeys);
  });
});

describe('cycleSort', () => {
  it('replaces a sort of several levels with one ascending level', () => {
    const levels = cycleSort(
      [
        { fieldKey: 'tier', direction: 'desc' },
        { fieldKey: 'city', direction: 'asc' },
      ],
      'city',
    );

    expect(levels).toEqual([{ fieldKey: 'city', direction: 'asc' }]);
  });

  it('goes from ascending to descending to off', () => {
    const descendingLevels = cycleSort(cycleSort([], 'city'), 'city');

    expect(descendingLevels).toEqual([{ fieldKey: 'city', direction: 'desc' }]);
    expect(cycleSort(descendingLevels, 'city')).toEqual([]);
  });
});
