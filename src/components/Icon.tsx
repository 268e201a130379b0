import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import {useAppTheme} from '@hooks/useAppTheme';
import type {ForegroundTone} from '@styles/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({name, size = 24, tone = 'primary'}: IconProps) {
  const {foreground} = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={foreground[tone]}
    />
  );
}
