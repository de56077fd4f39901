import type { Outcome } from "../outcome";

type Body = (...values: unknown[]) => unknown;
type Declare = (name: string, body: Body) => void;
type Each = (rows: unknown[]) => Declare;

const tests: { name: string; body: Body }[] = [];
const groups: string[] = [];

const show = (value: unknown): string => {
	try {
		return typeof value === "object" ? JSON.stringify(value) : String(value);
	} catch {
		return String(value);
	}
};

/** Fills `%s` and its kin from a row's values, and `$key` from a row that is an object. */
const title = (template: string, values: unknown[]): string => {
	const rest = [...values];
	return template.replace(/%[sdifjo]|\$(\w+)/g, (_match, key?: string) =>
		show(key ? Object(values[0])[key] : rest.shift()),
	);
};

const withEach = (declare: Declare): Declare & { each: Each } => {
	const each: Each = (rows) => (name, body) => {
		// As in Vitest, rows are spread only when all of them are arrays.
		const table = rows.every(Array.isArray) ? rows : rows.map((row) => [row]);
		for (const values of table) declare(title(name, values), () => body(...values));
	};
	return Object.assign(declare, { each });
};

export const test = withEach((name, body) => {
	tests.push({ name: [...groups, name].join(" > "), body });
});

export const describe = withEach((name, body) => {
	groups.push(name);
	try {
		body();
	} catch (error) {
		test("(loading)", () => Promise.reject(error));
	}
	groups.pop();
});

/** A property's failure has the counterexample in its message, and the assertion in its cause. */
const explain = (error: unknown): string =>
	error instanceof Error && error.cause ? `${error}\n${explain(error.cause)}` : String(error);

export const runTests = async (): Promise<Outcome[]> => {
	const outcomes: Outcome[] = [];
	for (const { name, body } of tests) {
		try {
			await body();
			outcomes.push({ name, error: null });
		} catch (error) {
			outcomes.push({ name, error: explain(error) });
		}
	}
	return outcomes;
};
