import { memo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { RailIndex } from '../../domain/rail';
import type { SortLevel } from '../../domain/view';
import { createThemedStyles } from '../../theme';
import { Text } from '../ui';
import { NO_INDEX } from '../ui/useReorderDrag';
import { findJumpLetter, getRailLetters } from './railLetters';
import { RAIL_WIDTH } from './tableGeometry';

const MAX_LETTER_HEIGHT = 19;
/** Where each letter has less height than this, only every second or third is drawn. */
const MIN_LETTER_HEIGHT = 13;
const RAIL_PADDING = 8;
const BUBBLE_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterRailProps {
  height: number;
  direction: SortLevel['direction'];
  railIndex: RailIndex;
  onJump(rowIndex: number): void;
}

/** The A–Z rail: a tap or a drag jumps to the first row of a letter. */
export const LetterRail = memo(function LetterRailComponent({
  height,
  direction,
  railIndex,
  onJump,
}: LetterRailProps) {
  const styles = useStyles();
  const letters = getRailLetters(direction);
  const letterCount = letters.length;
  const letterHeight = Math.min(
    Math.max(height - 2 * RAIL_PADDING, 1) / letterCount,
    MAX_LETTER_HEIGHT,
  );
  const lettersTop = (height - letterHeight * letterCount) / 2;
  const labelInterval = Math.ceil(MIN_LETTER_HEIGHT / letterHeight);
  const [currentLetter, setCurrentLetter] = useState(letters[0]);
  const [isTouched, setIsTouched] = useState(false);
  const touchedIndex = useSharedValue(NO_INDEX);
  const pointerY = useSharedValue(0);

  function jumpToLetter(letter: string | undefined) {
    const rowIndex = letter && railIndex[letter];
    if (letter && typeof rowIndex === 'number') {
      setCurrentLetter(letter);
      onJump(rowIndex);
    }
  }

  function touchLetter(index: number) {
    setIsTouched(true);
    setCurrentLetter(letters[index]);
    jumpToLetter(findJumpLetter(letters, index, railIndex));
  }

  function stepLetter(step: number) {
    const presentLetters = letters.filter(
      letter => railIndex[letter] !== undefined,
    );
    jumpToLetter(presentLetters[presentLetters.indexOf(currentLetter) + step]);
  }

  function trackPointer(y: number) {
    'worklet';
    pointerY.set(y);
    const index = clamp(
      Math.floor((y - lettersTop) / letterHeight),
      0,
      letterCount - 1,
    );
    if (index !== touchedIndex.get()) {
      touchedIndex.set(index);
      scheduleOnRN(touchLetter, index);
    }
  }

  const pan = Gesture.Pan()
    .withTestId('letter-rail')
    .minDistance(0)
    .onBegin(event => trackPointer(event.y))
    .onStart(event => trackPointer(event.y))
    .onUpdate(event => trackPointer(event.y))
    .onFinalize(() => {
      touchedIndex.set(NO_INDEX);
      scheduleOnRN(setIsTouched, false);
    });
  const bubbleStyle = useAnimatedStyle(() => {
    const top = pointerY.get() - BUBBLE_SIZE / 2;
    return { transform: [{ translateY: clamp(top, 0, height - BUBBLE_SIZE) }] };
  });

  return (
    <View style={styles.gutter}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="slider"
          aria-label="Jump to letter"
          aria-valuemin={1}
          aria-valuemax={letterCount}
          aria-valuenow={letters.indexOf(currentLetter) + 1}
          aria-valuetext={currentLetter}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            stepLetter(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          collapsable={false}
          style={[styles.rail, isTouched && styles.touchedRail]}
        >
          {letters.map((letter, index) => {
            const isAbsent = railIndex[letter] === undefined;
            return (
              <View
                key={letter}
                aria-disabled={isAbsent}
                style={[styles.slot, { height: letterHeight }]}
              >
                {index % labelInterval === 0 && (
                  <Text
                    variant="caption"
                    weight="semibold"
                    color="accent"
                    allowFontScaling={false}
                    style={[styles.letter, isAbsent && styles.absentLetter]}
                  >
                    {letter}
                  </Text>
                )}
              </View>
            );
          })}
        </View>
      </GestureDetector>
      {isTouched && (
        <Animated.View
          aria-hidden
          testID="rail-bubble"
          style={[styles.bubble, bubbleStyle]}
        >
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {currentLetter}
          </Text>
        </Animated.View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  gutter: {
    width: RAIL_WIDTH,
    flex: 1,
    borderLeftWidth: sizes.hairline,
    borderLeftColor: colors.border,
  },
  rail: { flex: 1, justifyContent: 'center', cursor: 'pointer' },
  touchedRail: { backgroundColor: colors.accentTint },
  slot: { alignItems: 'center', justifyContent: 'center' },
  letter: { position: 'absolute' },
  absentLetter: { opacity: 0.3 },
  bubble: {
    position: 'absolute',
    right: RAIL_WIDTH + 28,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.lifted,
  },
}));
