import type { Reply } from "./adapter";
import { isFields } from "./values";

const ERROR_KEY = /^(errors?|error[-_]\w+|message|msg)$/i;

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? "" : "s"}`;

/** What a reply of no known format looks like. It is shown to everyone, so it holds no key or value of the reply. */
export const describeReply = ({ json, xml }: Reply): string => {
	if (xml) return "XML with neither a bank's bulletin nor reference rates";
	if (Array.isArray(json))
		return json.length === 0 ? "an empty JSON list" : `a JSON list of ${counted(json.length, "item")}`;
	if (!isFields(json)) return "a single JSON value";
	const keys = Object.keys(json);
	if (keys.some((key) => ERROR_KEY.test(key) && json[key])) return "an error message in JSON";
	return keys.length === 0 ? "an empty JSON object" : `a JSON object with ${counted(keys.length, "key")}`;
};
