import type { ReactElement } from "react";
import { StyleSheet, Text, type TextStyle } from "react-native";
import type { AnnouncementProps } from "./Announcement";

/** A live region, since announceForAccessibility does nothing on the web. */
export const Announcement = ({ text, testID }: AnnouncementProps): ReactElement => (
	<Text role="status" aria-live="polite" testID={testID} style={styles.unseen}>
		{text}
	</Text>
);

const styles = StyleSheet.create({
	unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0, contain: "strict" } as TextStyle,
});
