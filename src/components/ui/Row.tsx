import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, type ColorName } from '../../theme';
import { CheckboxMark } from './Checkbox';
import { Icon, type IconName } from './Icon';
import { RadioMark } from './RadioMark';
import { SwitchMark } from './Switch';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps
  extends Omit<TouchableProps, 'children' | 'feedback'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Decoration before the title, such as an Avatar. */
  leading?: ReactNode;
  /** Text or decoration, such as a Tag, after the title. */
  value?: ReactNode;
  /** A separate control at the end, outside the row's own target. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** 'action' is accent-coloured, 'field' has a muted title, 'prominent' a larger one. */
  variant?: 'default' | 'action' | 'field' | 'prominent';
  isDestructive?: boolean;
  /** Makes the whole row that control, in the state `isChecked`. */
  control?: 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
}

const TITLE_COLORS = {
  default: 'text',
  prominent: 'text',
  action: 'accent',
  field: 'muted',
} as const;

/** A row of a Section; it is pressable when it has `onPress`. */
export function Row({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  hasChevron,
  variant = 'default',
  isDestructive,
  control,
  isChecked = false,
  style,
  ...touchableProps
}: RowProps) {
  const styles = useStyles();
  const titleColor = isDestructive ? 'danger' : TITLE_COLORS[variant];
  const isProminent = variant === 'prominent';
  const contentStyle = [
    styles.content,
    !!leading && styles.withLeading,
    !!trailing && styles.withTrailing,
  ];
  const content = (
    <>
      {control === 'checkbox' && <CheckboxMark isChecked={isChecked} />}
      {control === 'radio' && <RadioMark isChecked={isChecked} />}
      {leading}
      {icon && (
        <Icon
          name={icon}
          color={iconColor ?? (titleColor === 'text' ? 'muted' : titleColor)}
        />
      )}
      <View style={styles.titles}>
        <Text
          variant={isProminent ? 'bodyLarge' : 'body'}
          weight={isProminent ? 'medium' : 'regular'}
          color={titleColor}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text
          color={variant === 'field' ? 'text' : 'muted'}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : (
        value
      )}
      {control === 'switch' && <SwitchMark isChecked={isChecked} />}
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View style={[styles.row, !!trailing && styles.rowWithTrailing, style]}>
      {touchableProps.onPress ? (
        <Touchable
          role={control ?? 'button'}
          aria-checked={control && isChecked}
          style={contentStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View
          ref={touchableProps.ref}
          testID={touchableProps.testID}
          style={contentStyle}
        >
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithTrailing: { paddingRight: spacing.xs },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.sm,
  },
  withLeading: { paddingVertical: spacing.md },
  withTrailing: { paddingRight: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '60%' },
}));
