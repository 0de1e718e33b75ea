import isEqual from 'lodash/isEqual';
import { FieldMenu } from '../../components/fields/FieldMenu';
import {
  Button,
  OverlayController,
  ReorderableList,
  Row,
  Section,
  Sheet,
  useOverlay,
} from '../../components/ui';
import { findField } from '../../domain/field';
import { LIMITS } from '../../domain/limits';
import type { ListSchema } from '../../domain/list';
import { getEffectiveSortLevels } from '../../domain/sortLevels';
import type { SortLevel } from '../../domain/view';
import { useViewState } from '../../hooks/useViewState';
import { SortLevelRow } from './SortLevelRow';

type OverlayProps = OverlayController['overlayProps'];

interface SortEditorSheetProps extends OverlayProps {
  schema: ListSchema;
}

/** Edits the sort of the list's view. Each change applies at once. */
export function SortEditorSheet({
  schema,
  ...overlayProps
}: SortEditorSheetProps) {
  const [view, changeView] = useViewState(schema.list.id);
  const addMenu = useOverlay();
  const levels = getEffectiveSortLevels(schema, view);
  const isDefaultSort = isEqual(
    levels,
    getEffectiveSortLevels(schema, { sortLevels: null }),
  );
  const isFull = levels.length >= LIMITS.sortLevels;

  function setLevels(sortLevels: SortLevel[] | null) {
    changeView({ sortLevels });
  }

  function listAvailableFields(changedLevel?: SortLevel) {
    return schema.fields.filter(field =>
      levels.every(
        level => level === changedLevel || level.fieldKey !== field.key,
      ),
    );
  }

  function renderLevel(level: SortLevel, index: number) {
    const field = findField(schema.fields, level.fieldKey);
    const removeLevel = () =>
      setLevels(levels.filter(other => other !== level));
    return (
      field && (
        <SortLevelRow
          field={field}
          direction={level.direction}
          isPrimary={index === 0}
          availableFields={listAvailableFields(level)}
          onChange={newLevel =>
            setLevels(levels.map(other => (other === level ? newLevel : other)))
          }
          onRemove={levels.length > 1 ? removeLevel : undefined}
        />
      )
    );
  }

  return (
    <Sheet
      title="Sort"
      width={440}
      headerAction={
        !isDefaultSort && (
          <Button
            variant="plain"
            label="Reset"
            onPress={() => setLevels(null)}
          />
        )
      }
      {...overlayProps}
    >
      <ReorderableList
        items={levels}
        getKey={level => level.fieldKey}
        getLabel={level =>
          findField(schema.fields, level.fieldKey)?.label ?? ''
        }
        renderItem={renderLevel}
        onReorder={setLevels}
      />
      <Section
        footer={
          isFull
            ? `A sort has up to ${LIMITS.sortLevels} levels. Empty values always come last.`
            : 'Each level orders the contacts that tie on the levels above it. Empty values always come last.'
        }
      >
        <Row
          variant="action"
          icon="plus"
          title="Add level"
          isDisabled={isFull}
          {...addMenu.triggerProps}
        />
      </Section>
      <FieldMenu
        title="Then by"
        fields={listAvailableFields()}
        onSelect={field =>
          setLevels([...levels, { fieldKey: field.key, direction: 'asc' }])
        }
        {...addMenu.overlayProps}
      />
    </Sheet>
  );
}
