import { dealValue, type GoldLine, pricedBy, type Side } from "@lira/core";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { useBook } from "@/store/prices/useBook";
import { listRow, makeStyles, useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { FigureText } from "@/ui/text/FigureText";
import { Note } from "@/ui/text/Note";
import { describeItem, describeLine } from "../modules/itemText";
import { useLines } from "../modules/useLines";

interface Props {
	listId: string;
	line: GoldLine;
	/** Its place in the list. */
	at: number;
	side: Side;
	onEdit: (line: GoldLine) => void;
	testID: string;
}

export const ListLine = memo(function ListLine({ listId, line, at, side, onEdit, testID }: Props): ReactElement {
	const styles = useStyles();
	const i18n = useI18n();
	const { t, money } = i18n;
	const lines = useLines(listId);
	const { lot, giver, workmanship } = line;
	const value = money(dealValue(useBook([pricedBy(lot)]), line, side), "TRY");
	const room = useTheme().innerWidth - 72;
	const name = describeLine(line, i18n);

	return (
		<View style={styles.line} testID={testID}>
			<Touchable
				aria-label={t("gold.editLine", { line: `${name}, ${value}` })}
				onPress={() => onEdit(line)}
				style={styles.body}
			>
				<Mark code={lot.kind === "jewelry" ? "AYAR22" : lot.code} />
				<View style={styles.words}>
					{giver ? <AppText bold>{giver}</AppText> : null}
					<FigureText room={room}>{describeItem(lot, i18n)}</FigureText>
					<FigureText bold room={room}>
						{value}
					</FigureText>
					{workmanship && <Note>{t("gold.withWorkmanship")}</Note>}
					<QuoteAge codes={[pricedBy(lot)]} />
				</View>
			</Touchable>
			<IconButton
				once
				icon="trash-outline"
				label={t("action.remove", { name })}
				onPress={() => lines.remove(line, at)}
			/>
		</View>
	);
});

const useStyles = makeStyles((theme) => ({
	line: listRow(theme),
	body: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingLeft: 10, paddingVertical: 6 },
	words: { flex: 1 },
}));
