import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/__tests__/**", "**/testing/**", "test/**"];

const TOOLING_IMPORTS = {
  regex: "^(\\.\\./)+(dev|test|bench)/",
  message: "apps/ and packages/ must work without dev/, test/ and bench/.",
};

export default tseslint.config(
  { ignores: ["**/dist/**", "**/dist-native/**", "**/.expo/**"] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-import-type-side-effects": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["apps/**", "packages/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { patterns: [TOOLING_IMPORTS] }],
    },
  },
  {
    files: ["apps/mobile/**", "dev/mobile/**"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: ["lucide-react-native", "date-fns"].map((name) => ({
            name,
            allowTypeImports: true,
            message: "Import the single module: Metro bundles all of a package's root.",
          })),
          patterns: [
            TOOLING_IMPORTS,
            {
              group: ["@roundbook/backend/*"],
              allowTypeImports: true,
              message: "The app takes only types from the server's DTOs.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["apps/mobile/*.config.cjs"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
