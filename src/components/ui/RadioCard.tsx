import { createThemedStyles } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RadioCardProps extends Omit<TouchableProps, 'feedback'> {
  isChecked: boolean;
}

/** One option of a radio group, drawn as a card. `style` lays out its content. */
export function RadioCard({
  isChecked,
  style,
  ...touchableProps
}: RadioCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      feedback="opacity"
      style={[styles.card, isChecked && styles.checkedCard, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  card: {
    alignItems: 'center',
    minHeight: sizes.row,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  checkedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
