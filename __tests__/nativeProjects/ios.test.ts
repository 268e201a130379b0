import {readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import appConfig from '../../app.json';
import reactNativeConfig from '../../react-native.config';
import {readProjectFile, resolveProjectPath} from './projectFiles';

const LANGUAGES = ['en', 'ko'];
const USAGE_DESCRIPTION_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ICON_DIRECTORY = 'ios/Thudlog/Images.xcassets/AppIcon.appiconset';

const infoPlist = plist.parse(readProjectFile('ios/Thudlog/Info.plist'));
const podfile = readProjectFile('ios/Podfile');
const project = xcode
  .project(resolveProjectPath('ios/Thudlog.xcodeproj/project.pbxproj'))
  .parseSync();
const fontFileNames = readdirSync(
  resolveProjectPath('src/assets/fonts'),
).filter(name => name.endsWith('.ttf'));

function readLocalizedStrings(language: string): Record<string, string> {
  const text = readProjectFile(
    `ios/Thudlog/${language}.lproj/InfoPlist.strings`,
  );
  return Object.fromEntries(
    [...text.matchAll(/^"(.+)" = "(.+)";$/gm)].map(([, key, value]) => [
      key,
      value,
    ]),
  );
}

/** Follows each entry of the Resources build phase to the object that it copies. */
function getResourceNames(): string[] {
  const {PBXBuildFile, PBXFileReference, PBXVariantGroup} =
    project.hash.project.objects;
  const {files} = project.pbxResourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  return files.map(({value}) => {
    const {fileRef} = PBXBuildFile[value];
    const resource = PBXFileReference[fileRef] ?? PBXVariantGroup[fileRef];
    return (resource.name ?? resource.path).replaceAll('"', '');
  });
}

describe('scene life cycle, which the iOS 27 SDK requires', () => {
  test('Info.plist names SceneDelegate for the application scene', () => {
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ]);
  });

  test("SceneDelegate starts React Native in its scene's window", () => {
    expect(readProjectFile('ios/Thudlog/AppDelegate.swift')).toMatch(
      /class SceneDelegate.*UIWindow\(windowScene: windowScene\).*startReactNative/s,
    );
  });
});

describe('Info.plist', () => {
  test('enables background audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('has exactly the usage descriptions of the English strings file', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual(
      readLocalizedStrings('en'),
    );
  });

  test.each(LANGUAGES)('has every usage description in %s', language => {
    expect(Object.keys(readLocalizedStrings(language))).toEqual(
      USAGE_DESCRIPTION_KEYS,
    );
  });

  test('registers the text fonts and the icon font', () => {
    expect([...infoPlist.UIAppFonts].sort()).toEqual(
      [...fontFileNames, 'MaterialDesignIcons.ttf'].sort(),
    );
  });

  test('supports portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });
});

test('the privacy manifest gives a reason for checking disk space', () => {
  const manifest = plist.parse(
    readProjectFile('ios/Thudlog/PrivacyInfo.xcprivacy'),
  );

  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
  });
});

describe('CocoaPods', () => {
  test('builds the microphone permission handler', () => {
    expect(podfile).toMatch(/^setup_permissions\(\['Microphone'\]\)$/m);
  });

  test('targets the iOS version that react-native-zip-archive needs', () => {
    const podspec = readProjectFile(
      'node_modules/react-native-zip-archive/RNZipArchive.podspec',
    );
    const [, minimumVersion] = podspec.match(/:ios, '(.+)'/);

    expect(podfile).toContain(`platform :ios, '${minimumVersion}'`);
  });

  test('does not link Notifee', () => {
    expect(
      reactNativeConfig.dependencies['@notifee/react-native'].platforms,
    ).toEqual({ios: null});
  });
});

describe('Xcode project', () => {
  describe.each(['Debug', 'Release'])('%s', configuration => {
    test.each([
      ['PRODUCT_BUNDLE_IDENTIFIER', 'com.thudlog'],
      ['MARKETING_VERSION', appConfig.version],
      ['IPHONEOS_DEPLOYMENT_TARGET', podfile.match(/platform :ios, '(.+)'/)[1]],
      ['TARGETED_DEVICE_FAMILY', '1'],
    ])('sets %s to %s', (setting, expectedValue) => {
      expect(
        String(project.getBuildProperty(setting, configuration, 'Thudlog')),
      ).toBe(expectedValue);
    });
  });

  test.each([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    name => {
      expect(getResourceNames()).toContain(name);
    },
  );

  test('takes the fonts from src/assets/fonts', () => {
    expect(
      resolveProjectPath('ios', project.pbxGroupByName('Fonts').path),
    ).toBe(resolveProjectPath('src/assets/fonts'));
  });

  test.each(LANGUAGES)('knows the region %s', language => {
    expect(project.hasKnownRegion(language)).toBe(true);
  });
});

test.each(
  JSON.parse(readProjectFile(ICON_DIRECTORY, 'Contents.json')).images.map(
    image => image.filename,
  ),
)('the app icon %s has no alpha channel', fileName => {
  const PNG_COLOR_TYPE_OFFSET = 25;
  const PNG_COLOR_TYPE_RGB = 2;

  const png = readFileSync(resolveProjectPath(ICON_DIRECTORY, fileName));

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
