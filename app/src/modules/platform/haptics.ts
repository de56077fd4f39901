import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform } from "react-native";

/** A light tap under the finger. A device that can't give one goes without. */
export const tapLightly = (): void => {
	if (Platform.OS !== "web") impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
};
