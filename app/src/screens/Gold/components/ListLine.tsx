import { type GoldLot, goldValue, pricedBy } from "@lira/core";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { lineRemoved } from "@/store/gold/goldSlice";
import { selectGoldSide } from "@/store/gold/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { listRow, makeStyles, useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { FigureText } from "@/ui/text/FigureText";
import { describeItem } from "../modules/itemText";

interface Props {
	at: number;
	item: GoldLot;
	onEdit: (at: number) => void;
}

export const ListLine = memo(function ListLine({ at, item, onEdit }: Props): ReactElement {
	const styles = useStyles();
	const i18n = useI18n();
	const { t, money } = i18n;
	const dispatch = useAppDispatch();
	const value = money(goldValue(useBook([pricedBy(item)]), item, useAppSelector(selectGoldSide)), "TRY");
	const room = useTheme().innerWidth - 72;
	const name = describeItem(item, i18n);
	return (
		<View style={styles.line} testID={`gold-line-${at}`}>
			<Touchable
				aria-label={t("gold.editLine", { line: `${name}, ${value}` })}
				onPress={() => onEdit(at)}
				style={styles.body}
			>
				<Mark code={item.kind === "coin" ? item.code : "AYAR22"} />
				<View style={styles.words}>
					<FigureText room={room}>{name}</FigureText>
					<AppText bold fit={room}>
						{value}
					</AppText>
					<QuoteAge codes={[pricedBy(item)]} />
				</View>
			</Touchable>
			<IconButton icon="trash-outline" label={t("action.remove", { name })} onPress={() => dispatch(lineRemoved(at))} />
		</View>
	);
});

const useStyles = makeStyles((theme) => ({
	line: listRow(theme),
	body: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, padding: 10, paddingRight: 0 },
	words: { flex: 1 },
}));
