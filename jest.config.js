const { availableParallelism } = require("node:os");

const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@expo",
  "@formatjs",
  "@gorhom",
  "@shopify/flash-list",
  "expo",
  "lucide-react-native",
  "p-limit",
  "uuid",
  "yocto-queue",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/client", "<rootDir>/dev"],
    testMatch,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/client/testing/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/client/$1",
    },
    transform: {
      "/lucide-react-native/.+/icons/":
        "<rootDir>/client/testing/iconTransformer.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
      // Builds that Node runs as they are.
      "/node_modules/.+/lib/commonjs/.+\\.js$",
    ],
  };
}

// Tests that render run under both presets. The others do not depend on the platform.
module.exports = {
  // The default would leave one of two cores idle. On a cold cache, each worker repeats much of the transform.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With a cold cache, the first test that renders the app also transforms its modules.
  testTimeout: 120_000,
  // A worker keeps memory from the files that it ran. At 2 GB it needs more than the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: "1GB",
  projects: [
    createProject("ios", ["**/*.test.{ts,tsx}"]),
    createProject("android", ["**/*.test.tsx"]),
  ],
};
