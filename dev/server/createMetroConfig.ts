import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import {PROJECT_ROOT} from '../projectRoot';

/** The phone's configuration with react-native mapped to react-native-web. */
export function createMetroConfig() {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    watchFolders: [PROJECT_ROOT],
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') {
          console.error(event.error.message);
        }
      },
    },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          {...context, preferNativePlatform: false},
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
  });
}
