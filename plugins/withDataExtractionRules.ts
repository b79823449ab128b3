import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        androidConfig.modRequest.projectRoot,
      );
      const exclusions = {
        exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
      };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return androidConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * `allowBackup="false"` alone no longer stops a device transfer.
 */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesResource, withRulesAttribute]);

export default withDataExtractionRules;
