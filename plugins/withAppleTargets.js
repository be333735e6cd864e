const { copyFileSync, mkdirSync } = require("node:fs");
const path = require("node:path");

const { withDangerousMod, withPlugins } = require("expo/config-plugins");

const { WIDGET_FONT_PATHS } = require("./widgetFonts");

const RESOURCE_PATHS = [
  ...WIDGET_FONT_PATHS,
  require.resolve("lucide-static/font/codepoints.json"),
];
const RESOURCE_DIRECTORIES = [
  "targets/widget/Generated",
  "targets/watch/App/Generated",
];

/** Xcode bundles every file in a target's directory, so the fonts are copied there from their packages. */
function withTargetResources(config) {
  return withDangerousMod(config, [
    "ios",
    (modConfig) => {
      for (const relativePath of RESOURCE_DIRECTORIES) {
        const { projectRoot } = modConfig.modRequest;
        const directory = path.join(projectRoot, relativePath);
        mkdirSync(directory, { recursive: true });
        for (const source of RESOURCE_PATHS) {
          copyFileSync(source, path.join(directory, path.basename(source)));
        }
      }
      return modConfig;
    },
  ]);
}

/**
 * Adds the targets in targets/, and the app group and keychain group that the widgets share with the app.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAppleTargets(config) {
  const { bundleIdentifier } = config.ios;
  config.ios.entitlements = {
    ...config.ios.entitlements,
    "com.apple.security.application-groups": [`group.${bundleIdentifier}`],
    // The first group is the default one, in which expo-secure-store keeps the session.
    "keychain-access-groups": [`$(AppIdentifierPrefix)${bundleIdentifier}`],
  };
  return withPlugins(config, [withTargetResources, "@bacons/apple-targets"]);
};
