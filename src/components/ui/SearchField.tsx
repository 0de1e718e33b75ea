import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export interface SearchFieldProps extends Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name and default placeholder. */
  label?: string;
  trailing?: ReactNode;
  /** Use 'grouped' on the grouped background, as in a Sheet. */
  surface?: 'plain' | 'grouped';
  style?: StyleProp<ViewStyle>;
}

/** A search input with a clear button and a trailing slot. */
export function SearchField({
  label = 'Search',
  trailing,
  surface = 'plain',
  style,
  ...inputProps
}: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.frame, surface === 'grouped' && styles.grouped, style]}
    >
      <Icon name="magnify" size={22} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="muted"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.input,
  },
  grouped: { backgroundColor: colors.card },
  input: { flex: 1, paddingLeft: spacing.sm },
}));
