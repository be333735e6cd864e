/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "watch",
  name: "TendedWatch",
  displayName: config.name,
  bundleIdentifier: ".watchkitapp",
  // The first version with Observation.
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  frameworks: ["Security", "SwiftUI", "WatchConnectivity", "WatchKit"],
  colors: { $accent: "#E7BE5A" },
});
