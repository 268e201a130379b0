import Slider from '@react-native-community/slider';
import {fireEvent, screen, within} from '@testing-library/react-native';
import appConfig from '../../../app.json';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createIncident} from '../../../test/createIncident';
import {failOperations} from '../../../test/failOperations';
import {openSettings} from '../../../test/openScreens';
import {pressButton, pressControl, runInAct} from '../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

function getSettings({settingsRepository}) {
  return settingsRepository.settings$.getValue();
}

function getSlider(name: string) {
  return screen.getByRole('adjustable', {name});
}

/** The native slider's values are offsets from the minimum of the range. */
function getNativeSlider(name: string) {
  return within(getSlider(name)).UNSAFE_getByType(Slider);
}

async function dragSlider(name: string, offset: number) {
  await runInAct(() => getNativeSlider(name).props.onSlidingStart(0));
  await runInAct(() => getNativeSlider(name).props.onValueChange(offset));
  return () =>
    runInAct(() => getNativeSlider(name).props.onSlidingComplete(offset));
}

function adjustSlider(name: string, actionName: string) {
  return runInAct(() =>
    fireEvent(getSlider(name), 'accessibilityAction', {
      nativeEvent: {actionName},
    }),
  );
}

describe('sliders', () => {
  test.each([
    ['Threshold', '55 decibels'],
    ['Minimum incident length', '1 second'],
    ['Quiet hang time', '5 seconds'],
    ['Maximum clip length', '10 minutes'],
    ['Calibration offset', '0 decibels'],
  ])('%s speaks its default as "%s"', async (name, text) => {
    await openSettings();

    expect(getSlider(name)).toHaveAccessibilityValue({text});
  });

  test.each([
    ['Increase Threshold', {thresholdDb: 56}],
    ['Decrease Minimum incident length', {minEventMs: 500}],
    ['Increase Quiet hang time', {hangMs: 6000}],
    ['Decrease Maximum clip length', {maxClipMs: 540_000}],
    ['Decrease Calibration offset', {calibrationOffsetDb: -1}],
  ])('"%s" saves %j', async (buttonName, expectedSettings) => {
    const app = await openSettings();

    await pressButton(buttonName);

    expect(getSettings(app)).toMatchObject(expectedSettings);
  });

  test('a step button is disabled at the limit', async () => {
    await openSettings({settings: {thresholdDb: 30}});

    expect(
      screen.getByRole('button', {name: 'Decrease Threshold'}),
    ).toBeDisabled();
  });

  test('a screen reader gesture changes the value by one step', async () => {
    const app = await openSettings();

    await adjustSlider('Minimum incident length', 'increment');

    expect(getSettings(app).minEventMs).toBe(1500);
  });

  test('a screen reader gesture stops at the limit', async () => {
    await openSettings({settings: {thresholdDb: 30}});

    await adjustSlider('Threshold', 'decrement');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a drag shows its value without saving it', async () => {
    const app = await openSettings();

    await dragSlider('Threshold', 12);

    expect(screen.getByText('42 dB')).toBeVisible();
    expect(getSettings(app).thresholdDb).toBe(55);
  });

  test('the end of a drag saves its value', async () => {
    const app = await openSettings();
    const endDrag = await dragSlider('Threshold', 12);

    await endDrag();

    expect(getSettings(app).thresholdDb).toBe(42);
  });

  test('the thumb returns when the save fails', async () => {
    const {device} = await openSettings();
    failOperations(device, ({isWrite}) => isWrite);
    const endDrag = await dragSlider('Threshold', 12);

    await endDrag();

    expect(getNativeSlider('Threshold').props.value).toBe(25);
  });

  test('a positive calibration offset has a plus sign', async () => {
    await openSettings({settings: {calibrationOffsetDb: 4}});

    expect(screen.getByText('+4 dB')).toBeVisible();
  });
});

test('a failed save is shown', async () => {
  const {device} = await openSettings();
  failOperations(device, ({isWrite}) => isWrite);

  await pressButton('Increase Threshold');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
});

test('a change leaves past incidents unchanged', async () => {
  const incident = createIncident();
  const app = await openSettings({
    arrange: ({incidentRepository}) =>
      incidentRepository.addIncident(incident, []),
  });

  await pressButton('Increase Threshold');
  await pressButton('Increase Calibration offset');

  expect(app.listIncidents()).toEqual([incident]);
});

test('a threshold at the maximum level shows no warning', async () => {
  await openSettings({settings: {thresholdDb: 90}});

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an offset that makes the threshold unreachable shows a warning', async () => {
  await openSettings({settings: {thresholdDb: 90}});

  await pressButton('Decrease Calibration offset');

  expect(screen.getByRole('alert')).toHaveTextContent(/89 dB at most/);
});

test.each([
  ['Catch repeated thumps', 'isImpulseDetectionEnabled'],
  ['Crash reports', 'crashReporting'],
])('the switch "%s" turns off %s', async (name, field) => {
  const app = await openSettings();

  await pressControl('switch', name);

  expect(getSettings(app)[field]).toBe(false);
});

test('the calibration help explains how the platforms meter', async () => {
  await openSettings();

  await pressButton('How to calibrate');

  expect(screen.getByText(/Android phones measure peaks/)).toBeVisible();
});

describe('language', () => {
  test('follows the phone by default', async () => {
    await openSettings();

    expect(screen.getByRole('radio', {name: 'Same as phone'})).toBeChecked();
  });

  test('Korean applies to the tab bar at once', async () => {
    await openSettings();

    await pressControl('radio', '한국어');

    expect(screen.getByRole('button', {name: '타임라인'})).toBeVisible();
  });

  test('Korean applies to units and built-in tags at once', async () => {
    await openSettings();

    await pressControl('radio', '한국어');

    expect(screen.getByText('10분')).toBeVisible();
    expect(screen.getByText('발소리')).toBeVisible();
  });

  test('can return to that of the phone', async () => {
    await openSettings();
    await pressControl('radio', '한국어');

    await pressControl('radio', '휴대폰 설정과 같게');

    expect(screen.getByRole('heading', {name: 'Detection'})).toBeVisible();
  });
});

test.each([
  ['', /doesn’t send reports/],
  ['http://127.0.0.1/reports', /Reports are sent/],
])('with crashReportUrl "%s", Privacy says %s', async (url, expectedText) => {
  jest.replaceProperty(appConfig, 'crashReportUrl', url);

  await openSettings({device: createFakeDevice({isOnline: false})});

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('About shows the version from app.json', async () => {
  await openSettings();

  expect(screen.getByText(`Thudlog ${appConfig.version}`)).toBeVisible();
});
