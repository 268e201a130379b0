import './configureQueriesForTests';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createAppServices, type AppServices} from '@app/createAppServices';
import {App} from '../App';
import {createFakeDevice, type FakeDevice} from '../dev/fakes/createFakeDevice';
import type {LevelSegment} from '../dev/fakes/createFakeRecorder';
import {flushPromises} from '../dev/fakes/flushPromises';

interface RenderAppOptions {
  device?: FakeDevice;
  /** Must have been created from `device`. */
  services?: AppServices;
}

/** Renders the real App on a fake device and waits for its launch work. */
export async function renderApp({
  device = createFakeDevice(),
  services = createAppServices(device),
}: RenderAppOptions = {}) {
  render(<App services={services} />);
  await runInAct(flushPromises);

  return {
    device,
    services,
    emitLevel: (segment: LevelSegment) =>
      runInAct(() => device.recorder.emitLevel(segment)),
  };
}

/** Runs `action`, then waits for the promises and renders that it causes. */
export async function runInAct(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects run when the first act() ends, and may start promises of their own.
  await act(flushPromises);
}

/** Presses the button or tab with this accessible name. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', {name});
  await runInAct(() => fireEvent.press(button));
}
