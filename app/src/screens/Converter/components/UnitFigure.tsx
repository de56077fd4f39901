import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Label } from "../../../components/Label";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { useLook } from "../../../theme/theme";
import { CHROME_SCALE } from "../../../theme/type";
import { figureOf } from "../modules/figureOf";
import { selectRowAmount } from "../modules/selectors";
import { Caret, CARET_ROOM } from "./Caret";

interface Props {
	unit: string;
	focused: boolean;
}

/** All of a row that a key renders again. */
export const UnitFigure = ({ unit, focused }: Props): ReactElement => {
	const { language } = useWords();
	const room = useLook().innerWidth - CARET_ROOM;
	const entry = useAppSelector(({ converter: { typedRow } }) => (typedRow.unit === unit ? typedRow.entry : null));
	const { figure, expression } = figureOf(
		entry,
		useAppSelector((state) => selectRowAmount(state, unit)),
		unit,
		language,
	);
	return (
		<View style={styles.figure}>
			{expression && (
				<Label
					size="caption"
					tone="accent"
					bold
					align="right"
					maxScale={CHROME_SCALE}
					testID="converter-expression"
					style={styles.expression}
				>
					{expression}
				</Label>
			)}
			<Label size="title" bold maxScale={1.5} fit={room} testID={`multi-${unit}`}>
				{figure}
			</Label>
			{focused && <Caret />}
		</View>
	);
};

const styles = StyleSheet.create({
	figure: {
		maxWidth: "100%",
		marginLeft: "auto",
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
	},
	expression: { flexShrink: 1, marginRight: 8 },
});
