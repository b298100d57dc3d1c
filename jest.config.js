const ESM_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|uuid";

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/screens/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
