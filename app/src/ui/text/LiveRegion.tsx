import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { Announcement } from "./Announcement";

interface Props {
	/** What it shows, in words. */
	text: string;
	children: ReactNode;
}

/** Reads as one element, and a screen reader is told when it changes. iOS has no live regions, so there it is announced. */
export const LiveRegion = ({ text, children }: Props): ReactElement => {
	const isFocused = useIsFocused();
	const [seen, setSeen] = useState({ text, isNews: false });
	if (seen.text !== text || (seen.isNews && !isFocused)) setSeen({ text, isNews: isFocused });
	return (
		<View accessible aria-live="polite">
			{children}
			{Platform.OS === "ios" && seen.isNews && <Announcement text={text} />}
		</View>
	);
};
