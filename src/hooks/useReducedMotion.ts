import {useAppTheme} from './useAppTheme';

export function useReducedMotion(): boolean {
  return useAppTheme().animation.scale === 0;
}
