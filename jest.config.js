const expoPreset = require("jest-expo/jest-preset");

/** Folders whose code needs no React Native, and so is tested in plain Node. */
const NODE_FOLDERS = ["src/domain", "tools", "plugins", "dev/sample", "dev/server", "dev/commands"];

/** Packages that ship only as ES modules. */
const MODULE_PACKAGES = "immer|react-redux|@reduxjs|flatbush|flatqueue|tinyqueue";

/** Jest has no `import()` of its own without an experimental flag. */
const transform = {
  "\\.[jt]sx?$": [
    "babel-jest",
    { ...expoPreset.transform["\\.[jt]sx?$"][1], plugins: ["@babel/plugin-transform-dynamic-import"] },
  ],
};

const node = {
  testEnvironment: "node",
  transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
  transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${MODULE_PACKAGES})/)`],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
};

module.exports = {
  globalSetup: "./test/support/jestSetup.js",
  testTimeout: 60_000,
  projects: [
    {
      ...node,
      displayName: "node",
      roots: NODE_FOLDERS,
      testMatch: ["**/*.test.ts"],
    },
    {
      displayName: "app",
      preset: "jest-expo",
      transform,
      roots: ["src", "dev"],
      testMatch: ["**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: NODE_FOLDERS.map((folder) => `<rootDir>/${folder}/`),
      setupFiles: ["react-native-gesture-handler/jestSetup", "./test/support/nativeMocks.ts"],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", `(?!(${MODULE_PACKAGES}|`),
      ),
    },
    {
      ...node,
      displayName: "real-data",
      roots: ["test/real-data"],
      testMatch: ["**/*.test.ts"],
    },
  ],
};
