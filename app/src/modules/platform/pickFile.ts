import { getDocumentAsync } from "expo-document-picker";
import { readPickedFile } from "./readPickedFile";

interface PickedFile {
	size: number;
	read: () => Promise<string>;
}

/** Any file may be picked, since a messenger or a drive often changes a file's type. Null if none was. */
export const pickFile = async (): Promise<PickedFile | null> => {
	const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
	return asset ? { size: asset.size ?? 0, read: () => readPickedFile(asset) } : null;
};
