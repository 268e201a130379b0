import {Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {createPermissions} from '@nativeModules/adapters/createPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createPermissionsOn(platform: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPermissions();
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['android', 'android.permission.RECORD_AUDIO'],
  ['ios', 'ios.permission.MICROPHONE'],
])('on %s', (platform, expectedPermission) => {
  test(`checks ${expectedPermission}`, async () => {
    await createPermissionsOn(platform).checkMicrophone();

    expect(library.check).toHaveBeenCalledWith(expectedPermission);
  });

  test(`requests ${expectedPermission}`, async () => {
    await createPermissionsOn(platform).requestMicrophone();

    expect(library.request).toHaveBeenCalledWith(expectedPermission);
  });
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the library status %s as %s', async (libraryStatus, expected) => {
  library.request.mockResolvedValueOnce(libraryStatus);

  await expect(createPermissions().requestMicrophone()).resolves.toBe(expected);
});

test('requests notifications on Android', async () => {
  await createPermissionsOn('android').requestNotifications();

  expect(library.requestNotifications).toHaveBeenCalledTimes(1);
});

test('does not request notifications on iOS', async () => {
  await createPermissionsOn('ios').requestNotifications();

  expect(library.requestNotifications).not.toHaveBeenCalled();
});

test("opens the app's page in the system settings", async () => {
  await createPermissions().openSettings();

  expect(library.openSettings).toHaveBeenCalledWith('application');
});
