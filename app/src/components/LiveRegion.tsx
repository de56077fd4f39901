import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { useInFront } from "../modules/inFront";
import { Spoken } from "./Spoken";

interface Props {
	/** What it shows, in words. */
	text: string;
	children: ReactNode;
}

/** Reads as one element, and a screen reader is told when it changes. iOS has no live regions, so there it is announced. */
export const LiveRegion = ({ text, children }: Props): ReactElement => {
	const inFront = useInFront();
	const [seen, setSeen] = useState({ text, isNews: false });
	if (seen.text !== text || (seen.isNews && !inFront)) setSeen({ text, isNews: inFront });
	return (
		<View accessible aria-live="polite">
			{children}
			{Platform.OS === "ios" && seen.isNews && <Spoken text={text} />}
		</View>
	);
};
