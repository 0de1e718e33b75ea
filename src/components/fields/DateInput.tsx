import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { formatCustomValue, readCustomValue } from '../../domain/customField';
import { formatLocalIsoDate, getStartOfLocalDate } from '../../domain/dates';
import { Row, Text } from '../ui';
import { ClearButton } from './ClearButton';
import type { CustomValueInputProps } from './CustomValueInputProps';

export function DateInput({ field, value, onChange }: CustomValueInputProps) {
  const { DatePicker, locale, clock } = useServices().adapters;
  const [initialDate, setInitialDate] = useState<Date | null>(null);
  const mode = field.type === 'date' ? 'date' : 'datetime';
  const isoValue = readCustomValue({ ...field, id: 'value' }, { value });

  function openPicker() {
    Keyboard.dismiss();
    if (typeof isoValue !== 'string') {
      setInitialDate(new Date(clock.now()));
    } else {
      setInitialDate(
        mode === 'date' ? getStartOfLocalDate(isoValue) : new Date(isoValue),
      );
    }
  }

  function confirmDate(date: Date) {
    setInitialDate(null);
    onChange(
      mode === 'date'
        ? formatLocalIsoDate(date)
        : new Date(new Date(date).setSeconds(0, 0)).toISOString(),
    );
  }

  return (
    <>
      <Row
        variant="field"
        title={field.name}
        value={
          <Text color="accent" align="right">
            {isoValue === null
              ? 'Add date'
              : formatCustomValue(field.type, isoValue, locale)}
          </Text>
        }
        trailing={
          value !== null && (
            <ClearButton
              fieldName={field.name}
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={openPicker}
      />
      {initialDate && (
        <DatePicker
          mode={mode}
          title={field.name}
          initialValue={initialDate}
          onConfirm={confirmDate}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
