import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  Input,
  ReorderableList,
  Row,
  Section,
} from '../../components/ui';
import type { ChoiceDraft } from '../../domain/fieldDraft';
import { isBlank } from '../../domain/text';
import { createThemedStyles } from '../../theme';

export interface KeyedChoice extends ChoiceDraft {
  key: string;
}

export function addChoiceKey(choice: ChoiceDraft): KeyedChoice {
  return { ...choice, key: uniqueId('choice') };
}

interface ChoicesSectionProps {
  choices: KeyedChoice[];
  error?: string;
  onChange(choices: KeyedChoice[]): void;
}

export function ChoicesSection({
  choices,
  error,
  onChange,
}: ChoicesSectionProps) {
  const styles = useStyles();
  const [addedKey, setAddedKey] = useState<string>();

  function addChoice() {
    const choice = addChoiceKey({ name: '', previousName: null });
    setAddedKey(choice.key);
    onChange([...choices, choice]);
  }

  function renderChoice(choice: KeyedChoice, index: number) {
    const isLast = index === choices.length - 1;
    return (
      <View style={styles.row}>
        <Input
          aria-label={`Choice ${index + 1}`}
          placeholder="Choice"
          value={choice.name}
          autoFocus={choice.key === addedKey}
          enterKeyHint={isLast ? 'next' : 'done'}
          submitBehavior={isLast ? 'submit' : 'blurAndSubmit'}
          onChangeText={name =>
            onChange(
              choices.map(other =>
                other === choice ? { ...choice, name } : other,
              ),
            )
          }
          onSubmitEditing={() => isLast && !isBlank(choice.name) && addChoice()}
          style={styles.input}
        />
        <IconButton
          icon="close"
          iconSize={20}
          color="muted"
          label={`Remove choice ${choice.name || index + 1}`}
          onPress={() => onChange(choices.filter(other => other !== choice))}
        />
      </View>
    );
  }

  return (
    <Section
      title="Choices"
      isPlain
      error={error}
      footer="Renaming a choice keeps it on every contact that has it."
    >
      <View style={styles.cards}>
        {choices.length > 0 && (
          <ReorderableList
            items={choices}
            getKey={choice => choice.key}
            getLabel={choice => choice.name || 'new choice'}
            renderItem={renderChoice}
            onReorder={reorderedChoices => onChange(reorderedChoices)}
          />
        )}
        <Section>
          <Row
            variant="action"
            icon="plus"
            title="Add choice"
            onPress={addChoice}
          />
        </Section>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  cards: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minHeight: sizes.row, paddingHorizontal: spacing.xs },
}));
