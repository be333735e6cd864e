const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@expo",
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
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/client/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
    ],
  };
}

// Tests that render run under both presets. The others do not depend on the platform.
module.exports = {
  projects: [
    createProject("ios", ["**/*.test.{ts,tsx}"]),
    createProject("android", ["**/*.test.tsx"]),
  ],
};
