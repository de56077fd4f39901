import path from "node:path";

// Only cycles are checked here, since ESLint's import/no-cycle skips type imports. Directions are in eslint.config.js.
export default {
	forbidden: [
		{ name: "no-cycle", severity: "error", from: {}, to: { circular: true } },
		// An import that isn't resolved could hide a cycle.
		{ name: "no-unresolved", severity: "error", from: {}, to: { couldNotResolve: true, path: "^(@/|\\.)" } },
	],
	options: {
		tsPreCompilationDeps: true,
		// Its paths are resolved from the working directory, so the check runs in app/.
		tsConfig: { fileName: path.join(import.meta.dirname, "app/tsconfig.json") },
		doNotFollow: { path: "node_modules" },
	},
};
