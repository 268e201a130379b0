import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import {AppText} from '../AppText';
import {calculateLevelY, listTickLevels, type LevelAxis} from './levelAxis';

const TICK_HEIGHT = 20;

interface LevelGridProps extends LevelAxis {
  height: number;
  labelWidth: number;
}

/** The y axis: a label and a horizontal line for each tick. */
export const LevelGrid = memo(function LevelGridView({
  height,
  labelWidth,
  ...axis
}: LevelGridProps) {
  const {border} = useAppTheme();
  return listTickLevels(axis, height).map(levelDb => (
    <View
      key={levelDb}
      style={[
        styles.tick,
        {top: calculateLevelY(levelDb, axis, height) - TICK_HEIGHT / 2},
      ]}>
      <AppText variant="axis" tone="secondary" style={{width: labelWidth}}>
        {levelDb}
      </AppText>
      <View style={[styles.line, {backgroundColor: border.divider}]} />
    </View>
  ));
});

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TICK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: {flex: 1, height: 1},
});
