const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(modConfig, value) {
  modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
    name: COLOR_NAME,
    value,
  });
  return modConfig;
}

function assignThemeAttribute(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/**
 * Replaces AppCompat's teal in the date dialog and the text selection handles. The date picker's
 * own config plugin would force a light dialog in the dark theme.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, (modConfig) => assignColor(modConfig, light));
  config = withAndroidColorsNight(config, (modConfig) => assignColor(modConfig, dark));
  return withAndroidStyles(config, assignThemeAttribute);
}

module.exports = withAndroidAccentColor;
