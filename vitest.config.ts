import { defineConfig } from "vitest/config";

export default defineConfig({
	test: { include: ["{core,server}/test/**/*.test.ts"], testTimeout: 40_000, hookTimeout: 40_000 },
});
