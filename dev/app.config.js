const { expo: productionConfig } = require("../app.json");

// This project only serves JavaScript. The native app is built from the root project.
module.exports = {
  name: productionConfig.name,
  slug: productionConfig.slug,
  version: productionConfig.version,
  scheme: productionConfig.scheme,
  userInterfaceStyle: productionConfig.userInterfaceStyle,
  experiments: productionConfig.experiments,
  platforms: [...productionConfig.platforms, "web"],
};
