import {useAppTheme} from './useAppTheme';

export function useReducedMotion(): boolean {
  return useAppTheme().isMotionReduced;
}
