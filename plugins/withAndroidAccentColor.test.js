const { AndroidConfig } = require('expo/config-plugins');
const withAndroidAccentColor = require('./withAndroidAccentColor');

async function applyMod(modName) {
  const { mods } = withAndroidAccentColor({}, { light: '#2563EB', dark: '#60A5FA' });
  const { modResults } = await mods.android[modName]({
    modRequest: {},
    modResults: { resources: {} },
  });
  return modResults;
}

it.each([
  ['colors', '#2563EB'],
  ['colorsNight', '#60A5FA'],
])('defines colorAccent in %s as %s', async (modName, expectedColor) => {
  const colors = await applyMod(modName);

  expect(AndroidConfig.Colors.getColorsAsObject(colors)).toEqual({ colorAccent: expectedColor });
});

it('references colorAccent from the app theme', async () => {
  const styles = await applyMod('styles');

  expect(AndroidConfig.Styles.getStylesGroupAsObject(styles, { name: 'AppTheme' })).toEqual({
    colorAccent: '@color/colorAccent',
  });
});
