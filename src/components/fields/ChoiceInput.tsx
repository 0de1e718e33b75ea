import { useState } from 'react';
import { foldText } from '../../domain/text';
import { Button, Row, SearchField, Section, Sheet, useOverlay } from '../ui';
import type { CustomValueInputProps } from './CustomValueInputProps';
import { CustomValueView } from './CustomValueView';

/** A field with more choices gets a search field. */
const MAX_UNFILTERED_CHOICES = 12;

export function ChoiceInput({ field, value, onChange }: CustomValueInputProps) {
  const sheet = useOverlay();
  const [filterText, setFilterText] = useState('');
  const isMultiple = field.type === 'multi';
  const selectedChoices = [value ?? []].flat();
  const foldedFilter = foldText(filterText);
  const visibleChoices = foldedFilter
    ? field.choices.filter(choice => foldText(choice).includes(foldedFilter))
    : field.choices;

  function setAndClose(choice: string | null) {
    onChange(choice);
    sheet.close();
  }

  function toggleChoice(toggledChoice: string) {
    const choices = field.choices.filter(
      choice => selectedChoices.includes(choice) !== (choice === toggledChoice),
    );
    onChange(choices.length > 0 ? choices : null);
  }

  return (
    <>
      <Row
        variant="field"
        title={field.name}
        value={
          value !== null && <CustomValueView field={field} value={value} />
        }
        hasChevron
        {...sheet.triggerProps}
      />
      <Sheet
        title={field.name}
        width={340}
        headerAction={
          value !== null && (
            <Button
              variant="plain"
              label="Clear"
              onPress={() => setAndClose(null)}
            />
          )
        }
        toolbar={
          field.choices.length > MAX_UNFILTERED_CHOICES && (
            <SearchField
              label="Find a choice"
              surface="grouped"
              value={filterText}
              onChangeText={setFilterText}
            />
          )
        }
        onDismissed={() => setFilterText('')}
        {...sheet.overlayProps}
      >
        <Section
          footer={visibleChoices.length === 0 ? 'No choices match.' : ''}
        >
          {visibleChoices.map(choice => (
            <Row
              key={choice}
              title={choice}
              control={isMultiple ? 'checkbox' : 'radio'}
              isChecked={selectedChoices.includes(choice)}
              onPress={() =>
                isMultiple ? toggleChoice(choice) : setAndClose(choice)
              }
            />
          ))}
        </Section>
      </Sheet>
    </>
  );
}
