import type * as z from "zod/mini";

type Path = readonly PropertyKey[];
type Branch = Record<PropertyKey, unknown>;

const REMOVED = Symbol("removed");

const isBranch = (value: unknown): value is Branch => typeof value === "object" && value !== null;

const valueAt = (root: unknown, path: Path): unknown =>
	path.reduce((value, step) => (isBranch(value) ? value[step] : undefined), root);

const withoutRemoved = (value: unknown): unknown => {
	if (Array.isArray(value)) return value.filter((item) => item !== REMOVED).map(withoutRemoved);
	if (!isBranch(value)) return value;
	return Object.fromEntries(
		Object.entries(value).flatMap(([key, item]) => (item === REMOVED ? [] : [[key, withoutRemoved(item)]])),
	);
};

const lastIndexIn = (path: Path): number => path.map((step) => typeof step).lastIndexOf("number");

/** From the smallest loss to the largest. Each gives the place to change, and what to put there. */
const repairsWith = (defaults: unknown): ((path: Path) => [Path, unknown])[] => {
	const dropItem = (path: Path): [Path, unknown] => [
		lastIndexIn(path) < 0 ? path : path.slice(0, lastIndexIn(path) + 1),
		REMOVED,
	];
	return [
		(path) => [path, lastIndexIn(path) < 0 ? (valueAt(defaults, path) ?? null) : null],
		dropItem,
		dropItem,
		(path) => [path.slice(0, 1), valueAt(defaults, path.slice(0, 1))],
	];
};

/** What is left of stored data without its bad values. It throws if a whole list is gone, which is more than a value. */
export const salvage = <State>(schema: z.ZodMiniType<State>, stored: unknown, defaults: State): State => {
	let data = withoutRemoved(stored);
	for (const repair of repairsWith(defaults)) {
		for (const { path } of schema.safeParse(data).error?.issues ?? []) {
			if (path.length === 0 || Array.isArray(valueAt(defaults, path))) return schema.parse(stored);
			const [place, value] = repair(path);
			const parent = valueAt(data, place.slice(0, -1));
			if (isBranch(parent)) parent[place.at(-1) ?? ""] = value;
		}
		data = withoutRemoved(data);
	}
	return schema.parse(data);
};
