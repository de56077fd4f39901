import { MINUTE } from "@lira/core";
import { FILE_TYPES, fileNameOf, type FileType } from "./fileTypes";

/** A browser's share sheet takes no local files, so it downloads them. */
export const shareFile = async (name: string, type: FileType, text: string): Promise<boolean> => {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[type].mimeType }));
	link.download = fileNameOf(name, type);
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
	return true;
};
