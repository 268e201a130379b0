import appConfig from '../../app.json';
import packageManifest from '../../package.json';

test('package.json has the version of app.json', () => {
  expect(packageManifest.version).toBe(appConfig.version);
});
