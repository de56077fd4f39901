import type { Key } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useInFront } from "../../../modules/inFront";
import { useWords } from "../../../modules/words";
import { useAppDispatch } from "../../../store/hooks";
import { GUTTER, TARGET } from "../../../theme/metrics";
import { useLook } from "../../../theme/theme";
import { keyPressed } from "../modules/actions";
import { usePhysicalKeys } from "../modules/usePhysicalKeys";
import { KeypadKey } from "./KeypadKey";

const ROWS: Key[][] = [
	["7", "8", "9", "divide"],
	["4", "5", "6", "times"],
	["1", "2", "3", "minus"],
	["0", "point", "plus"],
];
const LAST_COLUMN: Key[] = ["back", "clear", "equals"];
const DOUBLE: Key[] = ["0", "equals"];
const TALLEST_KEY = 72;
/** What the rest of the converter takes at the usual text size. */
const REST_OF_SCREEN = 596;

interface Props {
	afterKey: () => void;
}

/** The keys on screen, and a computer's keyboard with them. */
export const Keypad = ({ afterKey }: Props): ReactElement => {
	const dispatch = useAppDispatch();
	usePhysicalKeys(useInFront(), afterKey);
	const onPress = (key: Key): void => {
		dispatch(keyPressed(key));
		afterKey();
	};

	const { top, bottom } = useSafeAreaInsets();
	// Its height comes from the window alone, so that no key moves under a finger when a figure or a remark takes a line.
	const spare = useWindowDimensions().height - top - bottom - REST_OF_SCREEN * useLook().fontScale;
	const height = Math.min(Math.max(spare, ROWS.length * TARGET), ROWS.length * TALLEST_KEY);
	const keys = (names: Key[]): ReactElement[] =>
		names.map((name) => <KeypadKey key={name} name={name} span={DOUBLE.includes(name) ? 2 : 1} onPress={onPress} />);
	return (
		<View role="group" aria-label={useWords().t("converter.keypad")} style={[styles.keypad, { height }]}>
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
	keypad: { flexDirection: "row", paddingHorizontal: GUTTER - 3 },
	rows: { flex: 4 },
	row: { flex: 1, flexDirection: "row" },
	lastColumn: { flex: 1 },
});
