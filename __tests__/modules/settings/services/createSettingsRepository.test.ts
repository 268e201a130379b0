import {createSettingsRepository} from '@modules/settings/services/createSettingsRepository';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {createFakeCrashSink} from '../../../../test/createFakeCrashSink';
import {failOperations} from '../../../../test/failOperations';

const EXPECTED_DEFAULTS = {
  thresholdDb: 55,
  minEventMs: 1000,
  hangMs: 5000,
  maxClipMs: 600_000,
  calibrationOffsetDb: 0,
  isImpulseDetectionEnabled: true,
  crashReporting: true,
  locale: 'system',
};

function openRepository(device = createFakeDevice()) {
  const crashSink = createFakeCrashSink();
  const repository = createSettingsRepository(device.stores.general, crashSink);
  const getSettings = () => repository.settings$.getValue();
  return {device, crashSink, repository, getSettings};
}

function openStoredJson(json: string) {
  const device = createFakeDevice();
  device.stores.general.set('settings', json);
  return openRepository(device);
}

test('starts with the defaults', () => {
  expect(openRepository().getSettings()).toEqual(EXPECTED_DEFAULTS);
});

test('keeps a change after a relaunch', () => {
  const {device, repository} = openRepository();

  repository.updateSettings({thresholdDb: 48});

  expect(openRepository(device.relaunch()).getSettings()).toEqual({
    ...EXPECTED_DEFAULTS,
    thresholdDb: 48,
  });
});

describe.each([
  ['thresholdDb', 30, 100],
  ['minEventMs', 500, 5000],
  ['hangMs', 2000, 30_000],
  ['maxClipMs', 60_000, 1_800_000],
  ['calibrationOffsetDb', -20, 20],
])('%s', (field, minimum, maximum) => {
  test.each([minimum, maximum])('accepts the limit %d', value => {
    const {repository, getSettings} = openRepository();

    repository.updateSettings({[field]: value});

    expect(getSettings()[field]).toBe(value);
  });

  test.each([minimum - 1, maximum + 1, NaN])('rejects %d', value => {
    const {repository} = openRepository();

    expect(() => repository.updateSettings({[field]: value})).toThrow(field);
  });
});

test('applies no part of an update that has an invalid field', () => {
  const {repository, getSettings} = openRepository();

  expect(() =>
    repository.updateSettings({thresholdDb: 40, locale: 'fr'}),
  ).toThrow();

  expect(getSettings()).toEqual(EXPECTED_DEFAULTS);
});

test('keeps the previous value when the write fails', () => {
  const {device, repository, getSettings} = openRepository();
  failOperations(device, ({isWrite}) => isWrite);

  expect(() => repository.updateSettings({thresholdDb: 40})).toThrow();

  expect(getSettings().thresholdDb).toBe(55);
});

test('replaces only the invalid stored field with its default', () => {
  const {getSettings} = openStoredJson(
    '{"thresholdDb": "loud", "hangMs": 9000, "crashReporting": false}',
  );

  expect(getSettings()).toEqual({
    ...EXPECTED_DEFAULTS,
    hangMs: 9000,
    crashReporting: false,
  });
});

test('reports the name of an invalid stored field', () => {
  const {crashSink} = openStoredJson('{"hangMs": 1}');

  expect(crashSink.errors).toEqual([
    new Error('Stored setting hangMs is invalid'),
  ]);
});

test.each(['{"thresholdDb": 4', 'null', '[]', '{"unknownField": 1}'])(
  'uses the defaults without crash reporting for the stored value %s',
  json => {
    expect(openStoredJson(json).getSettings()).toEqual({
      ...EXPECTED_DEFAULTS,
      crashReporting: false,
    });
  },
);

test('disables crash reporting when its stored field is invalid', () => {
  const {getSettings} = openStoredJson('{"crashReporting": "fals"}');

  expect(getSettings().crashReporting).toBe(false);
});

test('disables crash reporting when the store cannot be read', () => {
  const device = createFakeDevice();
  failOperations(device, ({method}) => method === 'getString');

  expect(openRepository(device).getSettings().crashReporting).toBe(false);
});

test('onboarding is incomplete at first launch', () => {
  expect(openRepository().repository.isOnboardingComplete()).toBe(false);
});

test('onboarding stays complete after a relaunch', () => {
  const {device, repository} = openRepository();

  repository.completeOnboarding();

  const relaunched = openRepository(device.relaunch());
  expect(relaunched.repository.isOnboardingComplete()).toBe(true);
});
