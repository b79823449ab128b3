import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

interface AccentColors {
  light: string;
  dark: string;
}

const withColorResources: ConfigPlugin<AccentColors> = (config, { light, dark }) => {
  const { assignColorValue } = AndroidConfig.Colors;
  const lightConfig = withAndroidColors(config, (colors) => {
    colors.modResults = assignColorValue(colors.modResults, { name: COLOR_NAME, value: light });
    return colors;
  });
  return withAndroidColorsNight(lightConfig, (colors) => {
    colors.modResults = assignColorValue(colors.modResults, { name: COLOR_NAME, value: dark });
    return colors;
  });
};

const withThemeAttribute: ConfigPlugin = (config) =>
  withAndroidStyles(config, (styles) => {
    styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return styles;
  });

/**
 * Colors Android's date picker and text selection handles, which default to AppCompat's teal. The
 * date picker's own plugin is not used: it bases the dialog on a light theme at night too.
 */
const withAccentColor: ConfigPlugin<AccentColors> = (config, colors) =>
  withPlugins(config, [[withColorResources, colors], withThemeAttribute]);

export default withAccentColor;
