import type { Side } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ageLabels } from "@/components/prices/ageLabels";
import { codeLabel, useI18n } from "@/modules/i18n/useI18n";
import { ageNoteOf, selectBook } from "@/store/prices/selectors";
import { usePrices } from "@/store/prices/usePrices";
import { fillOrWrap, makeStyles, useTheme } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { Icon } from "@/ui/text/Icon";

interface Props {
	code: string;
	side: Side;
	chosen: boolean;
	listed: boolean;
	onPick: (code: string) => void;
}

export const PickerRow = ({ code, side, chosen, listed, onPick }: Props): ReactElement => {
	const styles = useStyles();
	const i18n = useI18n();
	const { price, ...note } = usePrices((state) => {
		const quote = selectBook(state)[code];
		return { price: code === "TRY" ? 1 : (quote?.[side] ?? null), ...ageNoteOf(state, quote ? [quote] : []) };
	});

	return (
		<Touchable testID={`pick-${code}`} onPress={() => onPick(code)} style={[styles.row, chosen && styles.chosen]}>
			<Mark code={code} />
			<View style={styles.words}>
				<View style={styles.names}>
					<AppText bold={chosen}>{i18n.name(code)}</AppText>
					<AppText size="caption" tone={note.frozen ? "warning" : "secondary"}>
						{[listed && i18n.t("picker.listed"), codeLabel(code), ...ageLabels(note, i18n)].filter(Boolean).join(" · ")}
					</AppText>
				</View>
				<AppText bold fit={useTheme().innerWidth - 64}>
					{i18n.price(price, code)}
				</AppText>
			</View>
			{(chosen || listed) && <Icon name="checkmark" tone="accentIcon" />}
		</Touchable>
	);
};

const useStyles = makeStyles((theme) => ({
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
