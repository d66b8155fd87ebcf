const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const NAME = 'colorAccent';

function createColorMod(value) {
  return (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: NAME, value });
    return mod;
  };
}

/** Replaces AppCompat's teal in the date and time dialogs and in text selections. */
module.exports = function withAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: NAME,
      value: `@color/${NAME}`,
    });
    return mod;
  });
};
