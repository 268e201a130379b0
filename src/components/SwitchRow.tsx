import {Animated, StyleSheet, View} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import {useTransitionProgress} from '@hooks/useTransitionProgress';
import {RowText, type RowTextProps} from './RowText';
import {TouchableRow} from './TouchableRow';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for a screen reader. */
export function SwitchRow({
  title,
  description,
  value,
  onValueChange,
}: SwitchRowProps) {
  const {background, foreground, border} = useAppTheme();
  const translateX = useTransitionProgress(value, {
    durationMs: 150,
  }).interpolate({
    inputRange: [0, 1],
    outputRange: [0, THUMB_TRAVEL],
  });

  return (
    <TouchableRow
      role="switch"
      aria-checked={value}
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={() => onValueChange(!value)}>
      <RowText title={title} description={description} />
      <View
        style={[
          styles.track,
          {backgroundColor: value ? background.brand : border.control},
        ]}>
        <Animated.View
          style={[
            styles.thumb,
            {backgroundColor: value ? foreground.onBrand : background.card},
            {transform: [{translateX}]},
          ]}
        />
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    borderRadius: TRACK_HEIGHT / 2,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2},
});
