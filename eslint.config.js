const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "client/testing/**"];

// A layer imports values only from the layers after it. Types may be imported from any layer.
const LAYERS = [
  ["screens"],
  ["hooks"],
  ["stores"],
  ["sync"],
  ["api", "services"],
];

function forbidDirectories(names, message) {
  return {
    regex: `^(@/|(\\.\\./)+)(${names.join("|")})(/|$)`,
    allowTypeImports: true,
    message,
  };
}

function restrictImports(files, patterns) {
  const testHelpers = {
    regex: "^@/testing/",
    message: "Production code imports no test helper.",
  };
  const relativeModule = {
    regex: "^\\.(?!.*\\.(json|png|ttf)$)",
    message: "Modules in client/ import each other through the @/ alias.",
  };
  return {
    files,
    ignores: [...TEST_FILES, "client/locales/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [testHelpers, relativeModule, ...patterns] },
      ],
    },
  };
}

const layerConfigs = LAYERS.slice(1).map((names, index) =>
  restrictImports(
    names.map((name) => `client/${name}/**/*.{ts,tsx}`),
    [
      forbidDirectories(
        LAYERS.slice(0, index + 1).flat(),
        "Imports run screens → hooks → stores → sync → api, services.",
      ),
    ],
  ),
);

module.exports = defineConfig([
  {
    ignores: [
      "{android,ios,server,test-results}/",
      "**/{dist,.build,.expo}/",
      "client/api/schema.d.ts",
    ],
  },
  expoConfig,
  prettierConfig,
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "e2e/**/*.{spec,screens}.ts"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["client/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXExpressionContainer > Literal[value=' ']",
          message:
            "React Native rejects a string outside <Text>. Put the space in the locale's sentence.",
        },
      ],
    },
  },
  // Playwright fixtures take a callback named `use`, which is not React's hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  {
    files: ["client/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            {
              target: "client",
              from: "dev",
              message: "client/ and its tests must work with dev/ deleted.",
            },
          ],
        },
      ],
    },
  },
  restrictImports(["client/**/*.{ts,tsx}"], []),
  layerConfigs,
  restrictImports(
    ["client/components/**/*.{ts,tsx}"],
    [
      forbidDirectories(
        ["screens", "stores", "sync", "api"],
        "Shared components have no store or API access.",
      ),
    ],
  ),
  restrictImports(
    ["client/lib/**/*.ts"],
    [
      forbidDirectories(
        [...LAYERS.flat(), "components", "navigation"],
        "client/lib is pure: it imports only the types of other layers.",
      ),
      {
        regex: "^(react-native|expo)",
        allowTypeImports: true,
        message: "client/lib is pure: it imports no native module.",
      },
    ],
  ),
]);
