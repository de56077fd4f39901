import { configDefaults, defineConfig } from "vitest/config";

const CLUSTER = "server/test/cluster.test.ts";
const timeouts = { testTimeout: 40_000, hookTimeout: 40_000 };

export default defineConfig({
	test: {
		projects: [
			{
				test: {
					...timeouts,
					name: "unit",
					include: ["{core,server,scripts}/test/**/*.test.ts"],
					exclude: [...configDefaults.exclude, CLUSTER],
				},
			},
			// It restarts the database that the others share, so it runs alone, after them.
			{ test: { ...timeouts, name: "cluster", include: [CLUSTER], testTimeout: 120_000, sequence: { groupOrder: 1 } } },
		],
	},
});
