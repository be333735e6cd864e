const { readFileSync } = require("node:fs");
const path = require("node:path");

const { withDangerousMod, withPlugins, XML } = require("expo/config-plugins");

const { WIDGET_FONT_PATHS } = require("./widgetFonts");

// The widget picker's texts are the same on both platforms.
const { strings } = JSON.parse(
  readFileSync(
    path.join(__dirname, "../targets/_shared/UI/Localizable.xcstrings"),
    "utf8",
  ),
);
const TRANSLATED_LANGUAGES = ["de", "es"];

const WIDGETS = [
  {
    name: "QuickLog",
    keyPrefix: "widget.quickLog",
    previewImage: "./assets/widget-quick-log.png",
  },
  {
    name: "RecentActivity",
    keyPrefix: "widget.recentActivity",
    previewImage: "./assets/widget-recent-activity.png",
  },
].map((widget) => ({
  ...widget,
  // react-native-android-widget names a description's resource by this prefix.
  resourcePrefix: `widget_${widget.name.toLowerCase()}`,
}));

function getText(key, language) {
  return strings[key].localizations[language].stringUnit.value;
}

function buildLabels(language) {
  return WIDGETS.map(({ keyPrefix, resourcePrefix }) => ({
    $: { name: `${resourcePrefix}_label` },
    _: getText(`${keyPrefix}Name`, language),
  }));
}

function buildDescriptions(language) {
  return WIDGETS.map(({ keyPrefix, resourcePrefix }) => ({
    $: { name: `${resourcePrefix}_description` },
    _: getText(`${keyPrefix}Description`, language),
  }));
}

/** react-native-android-widget writes only the English descriptions. */
function withPickerStrings(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const writeStrings = (directory, items) =>
        XML.writeXMLAsync({
          path: path.join(
            platformProjectRoot,
            `app/src/main/res/${directory}/widget_strings.xml`,
          ),
          xml: { resources: { string: items } },
        });

      await writeStrings("values", buildLabels("en"));
      for (const language of TRANSLATED_LANGUAGES) {
        await writeStrings(`values-${language}`, [
          ...buildLabels(language),
          ...buildDescriptions(language),
        ]);
      }
      return modConfig;
    },
  ]);
}

/**
 * Declares the receivers of the widgets in client/widgets.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAndroidWidgets(config) {
  const widgets = WIDGETS.map(
    ({ name, keyPrefix, resourcePrefix, previewImage }) => ({
      name,
      previewImage,
      label: `@string/${resourcePrefix}_label`,
      description: getText(`${keyPrefix}Description`, "en"),
      minWidth: "250dp",
      minHeight: "150dp",
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      // The shortest period that Android allows.
      updatePeriodMillis: 30 * 60 * 1000,
    }),
  );
  return withPlugins(config, [
    withPickerStrings,
    ["react-native-android-widget", { widgets, fonts: WIDGET_FONT_PATHS }],
  ]);
};
