import './setUpRendering';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {flushPromises} from '../dev/fakes/flushPromises';
import {createServices} from './launchServices';

/** Covers animation frames, the tab view's 32 ms and a list's 50 ms, but not a toast. */
const UI_TIMER_WINDOW_MS = 100;

/**
 * Renders the App on a fake device, waits for its launch work, and returns the
 * same object as launchServices. `arrange` runs before the first render.
 */
export async function renderApp({
  device = undefined,
  settings = undefined,
  arrange = undefined,
  wrapper = undefined,
} = {}) {
  const app = createServices({device, settings});
  if (arrange) {
    await app.recoveryCompletion;
    await arrange(app);
  }
  render(<App services={app} />, {wrapper});
  await runInAct(() => app.recoveryCompletion);

  return {
    ...app,
    emitLevel: segment =>
      runInAct(() => app.device.recorder.emitLevel(segment)),
    advanceClock: durationMs =>
      runInAct(() => app.device.clock.advance(durationMs)),
    setForeground: isForeground =>
      runInAct(() => app.device.appLifecycle.setForeground(isForeground)),
  };
}

/** A forced close and a new launch on the same data, `delayMs` later. */
export function relaunchApp(device, {delayMs = 0} = {}) {
  device.kill();
  screen.unmount();
  const nextDevice = device.relaunch();
  nextDevice.clock.skip(delayMs);
  return renderApp({device: nextDevice});
}

/** Runs `action`, then the promises, renders and short timers that it causes. */
export async function runInAct(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects run when an act() ends, and may start promises and timers.
  await act(() => jest.advanceTimersByTimeAsync(UI_TIMER_WINDOW_MS));
  await act(flushPromises);
}

/** Does not wait for the handler's return value, which a held call keeps pending. */
export function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, {name});
  return runInAct(() => {
    fireEvent.press(control);
  });
}

/** Presses the button or tab with this accessible name. */
export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function typeText(label: string, text: string) {
  return runInAct(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}
