import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

export interface SwitchMarkProps {
  isChecked: boolean;
}

/** The switch alone, for a row that is itself the control. */
export function SwitchMark({ isChecked }: SwitchMarkProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: 140 }),
      },
    ],
  }));
  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

export interface SwitchProps extends SwitchMarkProps {
  /** The accessible name. */
  label: string;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

/** An on/off switch in a 44 pt target. */
export function Switch({
  label,
  isChecked,
  onChange,
  isDisabled,
}: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      feedback="opacity"
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <SwitchMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  target: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  track: {
    width: 46,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.thumb,
  },
}));
