const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const TESTS = ["**/__tests__/**", "test/**"];

/** Each layer of src/ and the other layers that it may import. */
const LAYERS = {
  domain: [],
  theme: ["domain"],
  services: ["domain"],
  store: ["domain", "services"],
  hooks: ["domain", "theme", "services", "store"],
  widgets: ["domain", "theme", "services", "store"],
  components: ["domain", "theme", "hooks"],
  app: ["domain", "theme", "services", "store", "hooks", "components"],
};

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowed].map((name) => `./${name}`),
}));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", ".cache", "build", "assets/generated", "{,dev/}{android,ios}", "test-results"]),
  expo,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
    settings: { "import/internal-regex": "^@/" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["dev/index.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./tools"] }] },
      ],
      "no-console": "error",
      "no-restricted-globals": ["error", "__DEV__", "window", "document", "navigator", "localStorage"],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...TESTS, "src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^#[0-9a-f]{3,8}$|rgba?\\(/i]", message: "Colour values belong in src/theme." },
      ],
    },
  },
  {
    files: ["src/domain/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo)", message: "domain/ is pure: no React, no I/O." }] },
      ],
    },
  },
  {
    files: ["src/components/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["@react-navigation/*"], message: "Only screens navigate; take a callback." }] },
      ],
    },
  },
]);
