// Runs core's tests, or the files given, on Hermes. A phone's engine lacks parts of the language that Node has.
import { join } from "node:path";
import { ROOT } from "../expo";
import { filesIn } from "../files";
import { bundleTests } from "./bundle";
import { canRunHermes, runOnHermes } from "./engine";
import type { Outcome } from "./outcome";

const run = async (files: string[]): Promise<Outcome[]> => {
	const printed = runOnHermes(await bundleTests(files));
	const report = printed.trimEnd().split("\n").at(-1);
	// Hermes exits quietly when all that is left is a promise that never settles.
	if (!report?.startsWith("[")) throw new Error("Hermes ended before the tests did");
	return JSON.parse(report);
};

if (canRunHermes()) {
	const given = process.argv.slice(2);
	const outcomes = await run(
		given.length > 0 ? given : filesIn(join(ROOT, "core/test")).filter((file) => file.endsWith(".test.ts")),
	);
	const failures = outcomes.filter(({ error }) => error !== null);
	for (const { name, error } of failures) console.log(`FAIL ${name}\n${error}\n`);
	console.log(`hermes: ${outcomes.length - failures.length} passed, ${failures.length} failed`);
	if (failures.length > 0 || outcomes.length === 0) process.exitCode = 1;
} else {
	console.log(`hermes: skipped, since its binary doesn't run on this machine (${process.platform}, ${process.arch})`);
}
