import { Fragment } from 'react';
import { View } from 'react-native';
import { FieldMenu } from '../../components/fields/FieldMenu';
import { Row, Section, Text, useOverlay } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import type { ListSchema } from '../../domain/list';
import type { ConditionSet } from '../../domain/view';
import { createThemedStyles } from '../../theme';
import { ConditionCard } from './ConditionCard';
import { ConditionDraft, createDraftForField } from './conditionDraft';

interface ConditionListProps {
  schema: ListSchema;
  match: ConditionSet['match'];
  drafts: ConditionDraft[];
  isValidated: boolean;
  onChange(drafts: ConditionDraft[]): void;
}

export function ConditionList({
  schema,
  match,
  drafts,
  isValidated,
  onChange,
}: ConditionListProps) {
  const styles = useStyles();
  const addMenu = useOverlay();
  const isFull = drafts.length >= LIMITS.conditionsPerSearch;
  return (
    <>
      {drafts.length > 0 && (
        <View>
          {drafts.map((draft, index) => (
            <Fragment key={draft.key}>
              {index > 0 && (
                <Text
                  variant="caption"
                  weight="semibold"
                  color="muted"
                  style={styles.conjunction}
                >
                  {match === 'all' ? 'and' : 'or'}
                </Text>
              )}
              <ConditionCard
                schema={schema}
                draft={draft}
                position={index + 1}
                isValidated={isValidated}
                onChange={newDraft =>
                  onChange(
                    drafts.map(other => (other === draft ? newDraft : other)),
                  )
                }
                onRemove={() =>
                  onChange(drafts.filter(other => other !== draft))
                }
              />
            </Fragment>
          ))}
        </View>
      )}
      <Section
        footer={
          isFull
            ? `A search has up to ${LIMITS.conditionsPerSearch} conditions.`
            : undefined
        }
      >
        <Row
          variant="action"
          icon="plus"
          title="Add condition"
          isDisabled={isFull}
          {...addMenu.triggerProps}
        />
        {drafts.length > 0 && (
          <Row
            variant="action"
            icon="filter-off-outline"
            title="Remove all conditions"
            onPress={() => onChange([])}
          />
        )}
      </Section>
      <FieldMenu
        title="Field"
        fields={schema.fields}
        onSelect={field => onChange([...drafts, createDraftForField(field)])}
        {...addMenu.overlayProps}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  conjunction: {
    paddingVertical: spacing.xs,
    paddingHorizontal: sizes.rowPadding,
  },
}));
