import {act, renderHook} from '@testing-library/react-native';
import {NativeServicesProvider} from '@hooks/useNativeServices';
import {useToday} from '@hooks/useToday';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';

const MINUTE_MS = 60_000;

function renderUseToday() {
  const device = createFakeDevice({
    startedAtMs: Date.parse('2027-01-10T23:58:00Z'),
  });
  const onRender = jest.fn();
  const {result} = renderHook(
    () => {
      onRender();
      return useToday();
    },
    {
      wrapper: ({children}) => (
        <NativeServicesProvider value={device}>
          {children}
        </NativeServicesProvider>
      ),
    },
  );
  return {device, onRender, result};
}

test('changes at midnight', async () => {
  const {device, result} = renderUseToday();

  await act(() => device.clock.advance(2 * MINUTE_MS));

  expect(result.current).toBe('2027-01-11');
});

test('does not render while the date stays the same', async () => {
  const {device, onRender} = renderUseToday();

  await act(() => device.clock.advance(MINUTE_MS));

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('follows a change of time zone', async () => {
  const {device, result} = renderUseToday();

  setTimeZone('Asia/Seoul');
  await act(() => device.clock.advance(5000));

  expect(result.current).toBe('2027-01-11');
});

test('follows a clock that is set back', async () => {
  const {device, result} = renderUseToday();

  device.clock.jump(-24 * 60 * MINUTE_MS);
  await act(() => device.clock.advance(5000));

  expect(result.current).toBe('2027-01-09');
});

test('does not render in the background', async () => {
  const {device, onRender} = renderUseToday();

  device.appLifecycle.setForeground(false);
  await act(() => device.clock.advance(5 * MINUTE_MS));

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('changes at once on return to the foreground', async () => {
  const {device, result} = renderUseToday();
  device.appLifecycle.setForeground(false);
  await device.clock.advance(5 * MINUTE_MS);

  act(() => device.appLifecycle.setForeground(true));

  expect(result.current).toBe('2027-01-11');
});
