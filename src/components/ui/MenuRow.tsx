import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem extends Action {
  /** A second line. */
  detail?: string;
  /** Short text at the end, such as a count. */
  value?: string;
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuRowProps {
  item: MenuItem;
  isCompact: boolean;
  onSelect: (item: MenuItem) => void;
}

/** One item of a Menu. */
export function MenuRow({ item, isCompact, onSelect }: MenuRowProps) {
  const styles = useStyles();
  const { label, icon, detail, value, isChecked, isDestructive, isDisabled } =
    item;
  const stateColor = isDestructive
    ? 'danger'
    : isChecked
    ? 'accent'
    : undefined;
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      accessibilityHint={detail ?? value}
      accessibilityState={{ selected: isChecked }}
      isDisabled={isDisabled}
      onPress={() => onSelect(item)}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      {icon && <Icon name={icon} color={stateColor ?? 'muted'} />}
      <View style={styles.texts}>
        <Text
          color={isDestructive ? 'danger' : 'text'}
          weight={isChecked ? 'medium' : 'regular'}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="bodySmall" color="muted" isTabular>
          {value}
        </Text>
      ) : null}
      {isChecked && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: 6,
  },
  compactRow: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  texts: { flex: 1 },
}));
