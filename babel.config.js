// Jest mocks Reanimated, so nothing runs a worklet on another runtime.
const HERMES_OPTIONS = {
  unstable_transformProfile: "hermes-stable",
  reanimated: false,
};

// Jest evaluates every imported module again for each test file. With lazy
// imports it transforms and evaluates only those that the file's tests reach.
const JEST_CONFIG = {
  presets: [
    ["babel-preset-expo", { ...HERMES_OPTIONS, lazyImports: () => true }],
  ],
  overrides: [
    {
      // Some test helpers register Jest hooks on import, which must precede the first test.
      test: [/\.test\.tsx?$/, "./client/testing"],
      presets: [["babel-preset-expo", HERMES_OPTIONS]],
    },
  ],
};

module.exports = (api) =>
  api.env("test") ? JEST_CONFIG : { presets: ["babel-preset-expo"] };
