import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import {clamp} from '@helpers/clamp';
import {useAppTheme} from '@hooks/useAppTheme';
import {MIN_TOUCH_SIZE} from '@styles/metrics';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AppSliderProps {
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  /** The change for one screen reader gesture. Defaults to `step`. */
  accessibilityStep?: number;
  accessibilityLabel: string;
  /** What a screen reader speaks for `value`, with its unit. */
  valueText: string;
  /** Receives each value during a drag, and null when the drag ends. */
  onDrag?: (value: number | null) => void;
  /** Called when a drag ends, and for each screen reader or keyboard step. */
  onChange: (value: number) => void;
}

export function AppSlider({
  value,
  minimum,
  maximum,
  step,
  accessibilityStep = step,
  accessibilityLabel,
  valueText,
  onDrag,
  onChange,
}: AppSliderProps) {
  const {background, border} = useAppTheme();
  // The native thumb moves only when its prop changes. Passing the dragged
  // value makes it return to `value` if the owner rejects the change.
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  // The native range starts at 0, because the library drops a `value` of 0.
  const toValue = (offset: number) => clamp(minimum + offset, minimum, maximum);

  function updateDrag(nextValue: number | null) {
    setDraggedValue(nextValue);
    onDrag?.(nextValue);
  }

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(clamp(value + direction * accessibilityStep, minimum, maximum));
  }

  return (
    // The library speaks a percentage, or a unit with English plural rules.
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}>
      <View aria-hidden>
        <Slider
          tapToSeek
          value={(draggedValue ?? value) - minimum}
          maximumValue={maximum - minimum}
          step={step}
          minimumTrackTintColor={background.brand}
          maximumTrackTintColor={border.divider}
          thumbTintColor={background.brand}
          onSlidingStart={offset => updateDrag(toValue(offset))}
          onValueChange={offset =>
            draggedValue === null
              ? onChange(toValue(offset))
              : updateDrag(toValue(offset))
          }
          onSlidingComplete={offset => {
            onChange(toValue(offset));
            updateDrag(null);
          }}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The library styles only a wrapper. As a row, it stretches Android's thin
  // SeekBar to the touch size; the iOS control has a fixed height.
  slider: {
    flexDirection: 'row',
    alignItems: Platform.OS === 'ios' ? 'center' : 'stretch',
    height: MIN_TOUCH_SIZE,
  },
});
