/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "TendedWidgets",
  displayName: config.name,
  bundleIdentifier: ".widgets",
  // The first version with interactive widgets.
  deploymentTarget: "17.0",
  frameworks: ["Security"],
  colors: {
    $accent: { light: "#1F4D36", dark: "#E7BE5A" },
    $widgetBackground: { light: "#FFFFFF", dark: "#0C1511" },
  },
  entitlements: {
    "com.apple.security.application-groups":
      config.ios.entitlements["com.apple.security.application-groups"],
    "keychain-access-groups": config.ios.entitlements["keychain-access-groups"],
  },
});
