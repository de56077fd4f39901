import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

export interface AnnouncementProps {
	text: string;
	testID?: string;
}

/** Long enough that a run of keys is answered once. */
const PAUSE = 500;

/** Tells a screen reader each new text, and shows nothing. */
export const Announcement = ({ text }: AnnouncementProps): null => {
	useEffect(() => {
		if (!text) return undefined;
		const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), PAUSE);
		return () => clearTimeout(timer);
	}, [text]);
	return null;
};
