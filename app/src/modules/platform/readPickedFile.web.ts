import type { DocumentPickerAsset } from "expo-document-picker";

/** A browser has no file system, and hands over the file itself. */
export const readPickedFile = async ({ file }: DocumentPickerAsset): Promise<string> => (await file?.text()) ?? "";
