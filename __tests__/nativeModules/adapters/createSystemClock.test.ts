import {createSystemClock} from '@nativeModules/adapters/createSystemClock';

jest.mock('react-native-localize', () => ({getTimeZone: () => 'Asia/Seoul'}));
jest.useFakeTimers({now: 1_800_000_000_000});

test('returns the system time', () => {
  expect(createSystemClock().getNowMs()).toBe(jest.now());
});

test("returns the device's time zone", () => {
  expect(createSystemClock().getTimeZone()).toBe('Asia/Seoul');
});

test('repeats a callback until its interval is stopped', () => {
  const callback = jest.fn();
  const stopInterval = createSystemClock().startInterval(callback, 1000);

  jest.advanceTimersByTime(2000);
  stopInterval();
  jest.advanceTimersByTime(2000);

  expect(callback).toHaveBeenCalledTimes(2);
});
