import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Dialog } from '../../components/ui';
import { createThemedStyles, useTheme } from '../../theme';
import type { DatePickerProps } from '../DatePicker';

/** The iOS picker is a plain view, so a dialog supplies its title and buttons. */
export function IosDatePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);

  return (
    <Dialog
      visible
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="plain" onPress={onCancel} />
          <Button label="Done" onPress={() => onConfirm(value)} />
        </>
      }
    >
      <DateTimePicker
        accessibilityLabel={title}
        mode={mode}
        display="inline"
        value={value}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_event, pickedValue) => setValue(pickedValue)}
      />
    </Dialog>
  );
}

// The calendar has a fixed width, which on a small phone exceeds the dialog's padded content.
const useStyles = createThemedStyles(() => ({
  picker: { alignSelf: 'center' },
}));
