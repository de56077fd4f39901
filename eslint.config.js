import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier/flat";
import { defineConfig, globalIgnores } from "eslint/config";
import { readdirSync } from "node:fs";
import path from "node:path";
import typescript from "typescript-eslint";

const root = import.meta.dirname;

// From the top down. Entries of one layer don't import each other.
const APP_LAYERS = [["routes"], ["screens"], ["components"], ["store"], ["ui"], ["modules"], ["theme"]];
const SERVER_LAYERS = [
	["cli"],
	["server.ts"],
	["http", "leader"],
	["alarms", "quotes"],
	["history"],
	["feeds"],
	// These two are only types, but they name the database's.
	["context.ts"],
	["pushGateway.ts"],
	["database"],
	["log.ts", "preparedReply.ts"],
	["plausibility", "settings.ts"],
	["errors.ts"],
];

/** Lets each entry import only from itself and from the layers below it. */
const layerZones = (base, layers) =>
	layers.flatMap((layer, index) =>
		layer.map((entry) => ({
			target: `${base}/${entry}`,
			from: base,
			except: [entry, ...layers.slice(index + 1).flat()],
			message: `Imports run one way: ${layers.map((each) => each.join(", ")).join(" > ")}.`,
		})),
	);

const boundaries = [
	{ target: "core", from: ["server", "app"], message: "core imports neither side." },
	{ target: "server", from: "app", message: "The two sides share code only through core." },
	{ target: "app", from: "server", message: "The two sides share code only through core." },
	...layerZones("server/src", SERVER_LAYERS),
	...layerZones("app/src", APP_LAYERS),
	...readdirSync(path.join(root, "app/src/screens")).map((screen) => ({
		target: `app/src/screens/${screen}`,
		from: "app/src/screens",
		except: [screen],
		message: "A screen imports no other screen. Move what they share to a lower layer.",
	})),
];

/** A file's top folder in app/src, or its screen's folder. It is ".." for a file outside app/src. */
const appFolderOf = (file) => {
	const [top, screen] = path.relative(path.join(root, "app/src"), file).split(path.sep);
	return top === "screens" ? `${top}/${screen}` : top;
};

const aliasAcrossFolders = {
	meta: { type: "problem", messages: { useAlias: "An import that leaves {{folder}} is written with @/." } },
	create: ({ filename, report }) => ({
		"ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration, TSImportType": ({ source }) => {
			if (!source?.value?.startsWith(".")) return;
			const folder = appFolderOf(filename);
			const imported = appFolderOf(path.resolve(path.dirname(filename), source.value));
			if (imported !== folder && imported !== "..") report({ node: source, messageId: "useAlias", data: { folder } });
		},
	}),
};

export default defineConfig(
	globalIgnores(["**/dist", "**/.expo", "**/.cache", "**/test-results", "app/android", "app/ios"]),
	expo,
	prettier,
	{
		settings: { react: { version: "19" } },
		rules: {
			eqeqeq: "error",
			"import/no-restricted-paths": ["error", { basePath: root, zones: boundaries }],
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
		files: ["app/**"],
		settings: { "import/resolver": { typescript: { project: path.join(root, "app/tsconfig.json") } } },
	},
	{
		files: ["app/src/*/**"],
		plugins: { local: { rules: { "alias-across-folders": aliasAcrossFolders } } },
		rules: { "local/alias-across-folders": "error" },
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
