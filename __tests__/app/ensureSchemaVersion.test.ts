import {launchServices} from '../../test/launchServices';

test('a new installation is stamped with format version 1', async () => {
  const {device} = await launchServices();

  expect(device.storeContents.general.get('schemaVersion')).toBe('1');
});

test('an unknown format version is reported and left in place', async () => {
  const app = await launchServices();
  app.device.storeContents.general.set('schemaVersion', '2');

  const relaunched = await app.relaunch();

  expect(relaunched.listErrors()).toEqual([
    expect.stringContaining('schemaVersion (2)'),
  ]);
  expect(relaunched.device.storeContents.general.get('schemaVersion')).toBe(
    '2',
  );
});
