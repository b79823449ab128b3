import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** Sets the size limit of AsyncStorage's SQLite database on Android, which defaults to 6 MB. */
const withDatabaseSize: ConfigPlugin<{ sizeInMb: number }> = (config, { sizeInMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMb),
    );
    return gradleConfig;
  });

export default withDatabaseSize;
