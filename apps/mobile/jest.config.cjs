const ESM_PACKAGES = "moti|uuid|lucide-react-native|@shopify/flash-list";

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.spec.ts?(x)"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/testing/setup.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(.pnpm|", `(.pnpm|${ESM_PACKAGES}|`),
    ),
  };
}

// Transforms on a cold cache overrun Jest's default timeout of 5 seconds.
module.exports = { testTimeout: 120_000, projects: ["ios", "android"].map(createProject) };
