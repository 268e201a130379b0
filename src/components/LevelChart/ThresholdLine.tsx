import {memo} from 'react';
import {Line} from 'react-native-svg';
import {useAppTheme} from '@hooks/useAppTheme';

interface ThresholdLineProps {
  width: number;
  y: number;
}

export const ThresholdLine = memo(function ThresholdLineView({
  width,
  y,
}: ThresholdLineProps) {
  const {foreground} = useAppTheme();
  return (
    <Line
      x1={0}
      y1={y}
      x2={width}
      y2={y}
      stroke={foreground.warning}
      strokeWidth={1.5}
      strokeDasharray="5 4"
    />
  );
});
