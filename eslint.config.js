import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier/flat";
import { defineConfig, globalIgnores } from "eslint/config";
import { readdirSync } from "node:fs";
import typescript from "typescript-eslint";

const screens = readdirSync(new URL("app/src/screens", import.meta.url));

const boundaries = [
	{ target: "core", from: ["server", "app"], message: "core imports neither side." },
	{ target: "server", from: "app", message: "The two sides share code only through core." },
	{ target: "app", from: "server", message: "The two sides share code only through core." },
	...screens.map((screen) => ({
		target: [
			...screens.filter((other) => other !== screen).map((other) => `app/src/screens/${other}`),
			"app/src/components",
		],
		from: `app/src/screens/${screen}/components`,
		message: "A piece that several screens use belongs in src/components.",
	})),
];

export default defineConfig(
	globalIgnores(["**/dist", "**/.expo", "**/.cache", "**/test-results", "app/android", "app/ios"]),
	expo,
	prettier,
	{
		settings: { react: { version: "19" } },
		rules: {
			eqeqeq: "error",
			"import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: boundaries }],
			// tsc checks these, and much faster.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{
		files: ["{core,server,app}/src/**/*.{ts,tsx}", "{scripts,bench,app/plugins}/**/*.ts"],
		extends: [typescript.configs.recommended],
		rules: {
			"@typescript-eslint/no-non-null-assertion": "error",
			"@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
		},
	},
	{
		files: ["core/src/**"],
		rules: {
			"no-restricted-imports": [
				"error",
				{ patterns: [{ regex: "^(node:|react|expo|@lira/)", message: "core does no I/O." }] },
			],
		},
	},
	{
		files: ["app/src/**"],
		ignores: ["app/src/theme/**"],
		rules: {
			"no-restricted-syntax": [
				"error",
				{ selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Colours live in the theme." },
			],
		},
	},
	{ files: ["{server,e2e,bench,scripts}/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
	// A restart in these tests loads every module again.
	{ files: ["app/test/**"], rules: { "@typescript-eslint/no-require-imports": "off" } },
);
