import type {ForegroundTone} from '@styles/colors';
import {AppText} from './AppText';

export interface MeasurementProps {
  value: string;
  unit?: string;
  tone?: ForegroundTone;
  size?: 'large' | 'small';
}

/** A number followed by its unit in smaller type, on one baseline. */
export function Measurement({
  value,
  unit,
  tone,
  size = 'large',
}: MeasurementProps) {
  return (
    <AppText
      variant={size === 'large' ? 'title' : 'label'}
      tone={tone}
      isTabular>
      {value}
      {unit !== undefined && (
        <>
          {'\u00a0'}
          <AppText variant="unit" tone="secondary">
            {unit}
          </AppText>
        </>
      )}
    </AppText>
  );
}
