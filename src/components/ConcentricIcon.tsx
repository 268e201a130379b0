import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import {Icon, type IconName} from './Icon';

const MIN_WINDOW_HEIGHT_FOR_FULL_SIZE = 700;

interface ConcentricIconProps {
  name: IconName;
  tone?: 'brand' | 'error';
}

export function ConcentricIcon({name, tone = 'brand'}: ConcentricIconProps) {
  const {background} = useAppTheme();
  const {height} = useWindowDimensions();
  const iconSize = height < MIN_WINDOW_HEIGHT_FOR_FULL_SIZE ? 36 : 56;
  const backgroundColor =
    tone === 'brand' ? background.tonal : background.error;

  return (
    <View
      style={[styles.container, {width: iconSize * 3, height: iconSize * 3}]}>
      <View style={[styles.outerCircle, {backgroundColor}]} />
      <View
        style={[
          styles.innerCircle,
          {width: iconSize * 2, height: iconSize * 2, backgroundColor},
        ]}>
        <Icon name={name} size={iconSize} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  outerCircle: {
    position: 'absolute',
    inset: 0,
    borderRadius: '50%',
    opacity: 0.45,
  },
  innerCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
  },
});
