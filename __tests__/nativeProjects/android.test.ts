import {existsSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import appConfig from '../../app.json';
import {readProjectFile, resolveProjectPath} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function parseXml(relativePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return parser.parse(readProjectFile(MAIN_DIRECTORY, relativePath));
}

const {manifest} = parseXml('AndroidManifest.xml');
const gradleFile = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile(
  MAIN_DIRECTORY,
  'java/com/thudlog/MainActivity.kt',
);

function getPermissionNames(mergeRule: 'remove' | undefined): string[] {
  return manifest['uses-permission']
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission =>
      permission['android:name'].replace('android.permission.', ''),
    );
}

describe('manifest', () => {
  test('requests exactly the permissions that the app uses', () => {
    expect(getPermissionNames(undefined).sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
    ]);
  });

  test.each([
    'ACCESS_NOTIFICATION_POLICY',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes the merged permission %s', name => {
    expect(getPermissionNames('remove')).toContain(name);
  });

  test("replaces the type of Notifee's service with microphone", () => {
    expect(manifest.application.service).toMatchObject({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'microphone',
      'tools:replace': 'android:foregroundServiceType',
    });
  });

  test('disables backups', () => {
    expect(manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('locks the activity to portrait', () => {
    expect(manifest.application.activity['android:screenOrientation']).toBe(
      'portrait',
    );
  });
});

describe('resources', () => {
  test.each(['cloud-backup', 'device-transfer'])(
    'exclude the document directory from %s',
    mode => {
      const rules = parseXml('res/xml/data_extraction_rules.xml')[
        'data-extraction-rules'
      ];

      expect(rules[mode].exclude).toContainEqual({domain: 'file', path: '.'});
    },
  );

  test("include the service notification's small icon", () => {
    expect(
      parseXml('res/drawable/ic_notification.xml').vector['android:width'],
    ).toBe('24dp');
  });

  test.each(['background', 'foreground', 'monochrome'])(
    "include the adaptive icon's %s layer",
    layer => {
      const icon = parseXml('res/mipmap-anydpi-v26/ic_launcher.xml')[
        'adaptive-icon'
      ];
      const resourcePath = icon[layer]['android:drawable'].replace('@', 'res/');

      expect(
        existsSync(resolveProjectPath(MAIN_DIRECTORY, `${resourcePath}.xml`)),
      ).toBe(true);
    },
  );
});

describe('build.gradle', () => {
  test('sets the application id', () => {
    expect(gradleFile).toContain('applicationId "com.thudlog"');
  });

  test('sets the version of app.json', () => {
    expect(gradleFile).toContain(`versionName "${appConfig.version}"`);
  });

  test('reads the release keystore from a Gradle property', () => {
    expect(gradleFile).toContain(
      'storeFile file(project.property("THUDLOG_UPLOAD_STORE_FILE"))',
    );
  });

  test('signs a release with the release key only', () => {
    const [, releaseBuildType] = gradleFile.match(
      /buildTypes \{.*?release \{(.*?)\}/s,
    );

    expect(
      releaseBuildType.match(/^\s*signingConfig.*/gm).map(line => line.trim()),
    ).toEqual(['signingConfig = signingConfigs.findByName("release")']);
  });

  test('copies the fonts from src/assets/fonts', () => {
    const [, sourceDirectory] = gradleFile.match(/"copyFonts".*?from "(.*?)"/s);

    expect(resolveProjectPath('android/app', sourceDirectory)).toBe(
      resolveProjectPath('src/assets/fonts'),
    );
  });
});

test("Gradle takes Notifee's core only from its npm package", () => {
  const [, repositoryDirectory] = readProjectFile('android/build.gradle').match(
    /exclusiveContent \{.*?"\$rootDir\/(.*?)".*?includeGroup\("app\.notifee"\)/s,
  );

  expect(
    existsSync(
      resolveProjectPath(
        'android',
        repositoryDirectory,
        'app/notifee/core/maven-metadata.xml',
      ),
    ),
  ).toBe(true);
});

describe('MainActivity', () => {
  test('renders the component that index.js registers', () => {
    expect(mainActivity).toContain(
      `getMainComponentName(): String = "${appConfig.name}"`,
    );
  });

  test("sets react-native-screens' fragment factory before state is restored", () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});
