import {memo} from 'react';
import {Defs, LinearGradient, Stop} from 'react-native-svg';
import {useAppTheme} from '@hooks/useAppTheme';

// Stops with distinct offsets keep their order on every platform.
const STOP_SEPARATION = 0.001;

interface LevelGradientsProps {
  lineId: string;
  areaId: string;
  height: number;
  thresholdY: number;
}

/** Vertical gradients that change from red to the brand colour at the threshold. */
export const LevelGradients = memo(function LevelGradientsView({
  lineId,
  areaId,
  height,
  thresholdY,
}: LevelGradientsProps) {
  const {error, brand} = useAppTheme().foreground;
  const aboveOffset = thresholdY / height;
  const belowOffset = aboveOffset + STOP_SEPARATION;
  const vector = {x1: 0, y1: 0, x2: 0, y2: height};

  return (
    <Defs>
      <LinearGradient id={lineId} gradientUnits="userSpaceOnUse" {...vector}>
        <Stop offset={aboveOffset} stopColor={error} />
        <Stop offset={belowOffset} stopColor={brand} />
      </LinearGradient>
      <LinearGradient id={areaId} gradientUnits="userSpaceOnUse" {...vector}>
        <Stop offset={aboveOffset} stopColor={error} stopOpacity={0.3} />
        <Stop offset={belowOffset} stopColor={brand} stopOpacity={0.26} />
        <Stop offset={1} stopColor={brand} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
});
