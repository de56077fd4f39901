import { FeedError } from "../reply";
import type { Reply } from "./adapter";

const MAX_ROWS = 10_000;
const MAX_VALUES = 200_000;

/** Counts commas, brackets and tags, since parsing millions of tiny values is itself what takes the memory. */
export const limitValues = (text: string): void => {
	const marks = /[,<=[{]/g;
	for (let count = 0; marks.test(text); count++)
		if (count >= MAX_VALUES) throw new FeedError("the reply has too many rows: over 200,000 values");
};

/** Whatever the format, its rows are the members of some list or object. */
export const limitRows = (reply: Reply): void => {
	const open: unknown[] = [reply];
	while (open.length > 0) {
		const value = open.pop();
		const members = typeof value === "object" && value !== null ? Object.values(value) : [];
		if (members.length > MAX_ROWS) throw new FeedError("the reply has too many rows: over 10,000");
		open.push(...members);
	}
};
