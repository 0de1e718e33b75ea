import sortBy from 'lodash/sortBy';
import { completeSettings, updateSetting } from '../../domain/columns';
import type { CustomField } from '../../domain/customField';
import { listFields } from '../../domain/field';
import { WIDTH_CLASSES } from '../../domain/layout';
import type { RecordWrite } from '../../domain/record';
import { createLayoutWrite } from '../../domain/recordWrites';

/**
 * Returns the layouts of a new list whose contacts have no company. A phone has room for one column beside
 * the name, so the empty company is hidden and the fields to which the user gave a type come first.
 */
export function createLayoutWrites(
  listId: string,
  customFields: CustomField[],
): RecordWrite[] {
  const fields = listFields(
    sortBy(customFields, ({ type }) => type === 'text'),
  );
  return WIDTH_CLASSES.map(widthClass =>
    createLayoutWrite(
      listId,
      widthClass,
      updateSetting(completeSettings([], fields, widthClass), 'company', {
        visible: false,
      }),
    ),
  );
}
