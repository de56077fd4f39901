import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { FILE_TYPES, fileNameOf, type FileType } from "./fileTypes";

/** Hands a file to the system's share sheet. It answers whether the file is known to be saved, which the sheet never tells. */
export const shareFile = async (name: string, type: FileType, text: string): Promise<boolean> => {
	const file = new File(Paths.cache, fileNameOf(name, type));
	file.create({ overwrite: true });
	file.write(text);
	await shareAsync(file.uri, FILE_TYPES[type]);
	return false;
};
