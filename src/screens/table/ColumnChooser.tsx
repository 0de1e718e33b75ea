import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { getFieldIcon } from '../../components/fields/getFieldIcon';
import {
  Button,
  IconButton,
  ReorderableList,
  Row,
  Sheet,
  useOverlay,
} from '../../components/ui';
import type { ColumnLayout } from './useColumnLayout';

interface ColumnChooserProps {
  listId: string;
  layout: ColumnLayout | undefined;
}

/** The Columns button and its sheet, which shows, hides and reorders the columns. */
export function ColumnChooser({ listId, layout }: ColumnChooserProps) {
  const navigation = useNavigation();
  const sheet = useOverlay();
  const shouldCreateFieldRef = useRef(false);
  const columns = layout?.columns ?? [];
  const visibleCount = columns.filter(column => column.visible).length;

  function requestEditor() {
    shouldCreateFieldRef.current = true;
    sheet.close();
  }

  function openRequestedEditor() {
    if (shouldCreateFieldRef.current) {
      shouldCreateFieldRef.current = false;
      navigation.navigate('FieldEditor', { listId });
    }
  }

  return (
    <>
      <IconButton
        icon="view-column-outline"
        label="Columns"
        {...sheet.triggerProps}
      />
      <Sheet
        title="Columns"
        headerAction={
          <Button
            variant="plain"
            label="Reset"
            onPress={layout?.resetColumns}
          />
        }
        footer={
          <Button
            variant="tinted"
            icon="plus"
            label="New custom field"
            onPress={requestEditor}
          />
        }
        onDismissed={openRequestedEditor}
        {...sheet.overlayProps}
      >
        <ReorderableList
          items={columns}
          getKey={column => column.field.key}
          getLabel={column => column.field.label}
          onReorder={(_columns, fromIndex, toIndex) =>
            layout?.moveColumn(
              columns[fromIndex].field.key,
              columns[toIndex].field.key,
            )
          }
          renderItem={({ field, visible }) => (
            <Row
              title={field.label}
              icon={getFieldIcon(field)}
              control="switch"
              isChecked={visible}
              isDisabled={visible && visibleCount === 1}
              onPress={() => layout?.setColumnVisible(field.key, !visible)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
