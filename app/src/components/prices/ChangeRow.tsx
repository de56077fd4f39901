import type { Exact } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { fillOrWrap, useTheme } from "@/theme/theme";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { ChangePill } from "@/ui/text/ChangePill";
import { Note } from "@/ui/text/Note";
import { QuoteAge } from "./QuoteAge";

interface Props {
	title: string;
	/** The instrument, if it is about one. */
	code?: string;
	note?: string;
	figure?: string;
	change: Exact | null;
	testID?: string;
}

/** A line in a card: what it is about, perhaps a figure, and a change. */
export const ChangeRow = ({ title, code, note, figure, change, testID }: Props): ReactElement => {
	const theme = useTheme();
	return (
		<View accessible style={styles.row} testID={testID}>
			{code && <Mark code={code} size={24} />}
			<View style={fillOrWrap(theme, 80)}>
				<AppText size="small">{title}</AppText>
				{note && <Note>{note}</Note>}
				{code && <QuoteAge codes={[code]} />}
			</View>
			{figure && (
				<AppText size="small" bold fit={theme.innerWidth}>
					{figure}
				</AppText>
			)}
			<ChangePill percent={change} />
		</View>
	);
};

const styles = StyleSheet.create({
	row: {
		minHeight: 32,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: 8,
	},
});
