import type { Side } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../modules/words";
import { ageNoteOf, selectBook } from "../screens/Markets/modules/selectors";
import { usePrices } from "../screens/Markets/modules/usePrices";
import { fillOrWrap, themed, useLook } from "../theme/theme";
import { ageWords } from "./ageWords";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { Mark } from "./marks/Mark";
import { Tap } from "./Tap";

interface Props {
	code: string;
	side: Side;
	chosen: boolean;
	onPick: (code: string) => void;
}

export const PickerRow = ({ code, side, chosen, onPick }: Props): ReactElement => {
	const styles = useStyles();
	const words = useWords();
	const { price, ...note } = usePrices((state) => {
		const quote = selectBook(state)[code];
		return { price: code === "TRY" ? 1 : (quote?.[side] ?? null), ...ageNoteOf(state, quote ? [quote] : []) };
	});

	return (
		<Tap testID={`pick-${code}`} onPress={() => onPick(code)} style={[styles.row, chosen && styles.chosen]}>
			<Mark code={code} />
			<View style={styles.words}>
				<View style={styles.names}>
					<Label bold={chosen}>{words.name(code)}</Label>
					<Label size="caption" tone={note.frozen ? "warning" : "secondary"}>
						{[code, ...ageWords(note, words)].join(" · ")}
					</Label>
				</View>
				<Label bold fit={useLook().innerWidth - 64}>
					{words.price(price, code)}
				</Label>
			</View>
			{chosen && <Icon name="checkmark" tone="accentIcon" />}
		</Tap>
	);
};

const useStyles = themed((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingHorizontal: 20,
		paddingVertical: 9,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderColor: theme.colors.hairline,
	},
	chosen: { backgroundColor: theme.colors.accentTint },
	words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
	names: fillOrWrap({ ...theme, innerWidth: theme.innerWidth - 60 }, 120),
}));
