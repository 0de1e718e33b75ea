import { memo } from 'react';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface CheckboxMarkProps {
  isChecked: boolean | 'mixed';
}

/** The box alone, for a row that is itself the control. */
export const CheckboxMark = memo(function CheckboxMarkComponent({
  isChecked,
}: CheckboxMarkProps) {
  if (!isChecked) {
    return <Icon name="checkbox-blank-outline" color="muted" />;
  }
  return (
    <Icon
      name={isChecked === 'mixed' ? 'minus-box' : 'checkbox-marked'}
      color="accent"
    />
  );
});

export interface CheckboxProps
  extends CheckboxMarkProps,
    Pick<TouchableProps, 'isDisabled' | 'style' | 'tabIndex' | 'testID'> {
  /** The accessible name. */
  label: string;
  onChange: (isChecked: boolean) => void;
}

/** A check box in a 44 pt target; pressing a mixed box checks it. */
export function Checkbox({
  label,
  isChecked,
  onChange,
  style,
  ...touchableProps
}: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(isChecked !== true)}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
}));
