import {act, renderHook} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ThemeProvider} from '@components/ThemeProvider';
import {useReducedMotion} from '@hooks/useReducedMotion';
import {flushPromises} from '../../dev/fakes/flushPromises';

test.each([true, false])(
  'useReducedMotion returns the system setting %s',
  async isEnabled => {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValueOnce(isEnabled);

    const {result} = renderHook(useReducedMotion, {wrapper: ThemeProvider});
    await act(flushPromises);

    expect(result.current).toBe(isEnabled);
  },
);
