import type { Key } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../../modules/words";
import { GUTTER, TARGET } from "../../../theme/metrics";
import { KeypadKey } from "./KeypadKey";

const ROWS: Key[][] = [
	["7", "8", "9", "divide"],
	["4", "5", "6", "times"],
	["1", "2", "3", "minus"],
	["0", "point", "plus"],
];
const LAST_COLUMN: Key[] = ["back", "clear", "equals"];
const DOUBLE: Key[] = ["0", "equals"];

interface Props {
	onPress: (key: Key) => void;
}

export const Keypad = ({ onPress }: Props): ReactElement => {
	const keys = (names: Key[]): ReactElement[] =>
		names.map((name) => <KeypadKey key={name} name={name} span={DOUBLE.includes(name) ? 2 : 1} onPress={onPress} />);
	return (
		<View role="group" aria-label={useWords().t("converter.keypad")} style={styles.keypad}>
			<View style={styles.rows}>
				{ROWS.map((row) => (
					<View key={row[0]} style={styles.row}>
						{keys(row)}
					</View>
				))}
			</View>
			<View style={styles.lastColumn}>{keys(LAST_COLUMN)}</View>
		</View>
	);
};

const styles = StyleSheet.create({
	// It takes what height the page leaves over.
	keypad: {
		flexGrow: 1,
		flexShrink: 0,
		flexBasis: 4 * TARGET,
		maxHeight: 4 * 72,
		flexDirection: "row",
		paddingHorizontal: GUTTER - 3,
	},
	rows: { flex: 4 },
	row: { flex: 1, flexDirection: "row" },
	lastColumn: { flex: 1 },
});
