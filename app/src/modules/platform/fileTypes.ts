import { foldText } from "@lira/core";

export const FILE_TYPES = {
	csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
	json: { mimeType: "application/json", UTI: "public.json" },
};
export type FileType = keyof typeof FILE_TYPES;

/** Only letters and digits are kept, so that a name that a user typed can't become a path. */
export const fileNameOf = (name: string, type: FileType): string =>
	`${
		foldText(name)
			.match(/[a-z0-9]+/g)
			?.join("-") ?? "lira"
	}.${type}`;
