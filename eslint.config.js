const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const DEV_IMPORTS = ["@tonada/dev/**", "**/dev/**"];
const SERVER_IMPORTS = ["@tonada/server/**", "**/server/**"];
const APP_IMPORTS = ["@/**", "**/src/**", "react", "react-native", "expo", "expo-*"];
const ABOVE_SCREENS = [...DEV_IMPORTS, ...SERVER_IMPORTS, "@/app/**"];
const ABOVE_COMPONENTS = [...ABOVE_SCREENS, "**/screens/**"];

function forbidImports(files, group) {
  const message = "Imports point one way; see docs/architecture.md.";
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

const HERMES_MESSAGE = "Hermes lacks this built-in; see docs/phone.md.";
// prettier-ignore
const MISSING_METHODS = [
  "toSorted", "isWellFormed", "toWellFormed", "throwIfAborted", "formatRange", "toArray",
  "difference", "symmetricDifference", "isSubsetOf", "isSupersetOf", "isDisjointFrom",
];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ["abort", "any", "timeout"],
  Array: ["fromAsync"],
  crypto: ["randomUUID", "subtle"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["try", "withResolvers"],
  RegExp: ["escape"],
};
const BROWSER_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "localStorage",
  "indexedDB",
];

const phoneRuntimeRules = {
  files: ["app/**", "constants/**", "core/**", "src/**"],
  ignores: [...TEST_FILES, "**/*.web.*", "src/screens/web/**", "src/**/{console,studio}/**"],
  rules: {
    "no-restricted-properties": [
      "error",
      ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
      ),
    ],
    "no-restricted-globals": [
      "error",
      ...["Iterator", "FinalizationRegistry"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ...BROWSER_GLOBALS.map((name) => ({ name, message: "Use it only in a .web file." })),
    ],
  },
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".data", ".venv", "test-results", "**/expo-env.d.ts"]),
  expoConfig,
  {
    // tsc checks these already, and they parse every imported package.
    rules: {
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: globals.node } },
  phoneRuntimeRules,
  forbidImports(["core/**"], [...DEV_IMPORTS, ...SERVER_IMPORTS, ...APP_IMPORTS, "node:*"]),
  forbidImports(["server/**"], [...DEV_IMPORTS, ...APP_IMPORTS]),
  forbidImports(["src/**", "constants/**"], ABOVE_COMPONENTS),
  forbidImports(["app/**", "src/screens/**"], ABOVE_SCREENS),
  forbidImports(["src/api/**"], [...ABOVE_COMPONENTS, "**/components/**"]),
]);
