import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

/** Offers the system's share sheet. Most desktop browsers have none, and there the text is copied. */
export const shareText = async (message: string): Promise<"shared" | "copied" | "notShared"> => {
	try {
		await Share.share({ message });
		return "shared";
	} catch (error) {
		if (error instanceof Error && error.name === "AbortError") return "shared";
		return (await setStringAsync(message).catch(() => false)) ? "copied" : "notShared";
	}
};
