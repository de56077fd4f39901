import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export const readPickedFile = ({ uri }: DocumentPickerAsset): Promise<string> => new File(uri).text();
