import { fairRangeOf, formatAmount, type GoldList, goldTotal, KARAT_QUOTES, pricedBy, subtotalsOf } from "@lira/core";
import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectGoldSide } from "@/store/gold/selectors";
import { useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { FigureRow } from "@/ui/text/FigureRow";
import { Headline } from "@/ui/text/Headline";
import { Note } from "@/ui/text/Note";
import { FORM_CARD } from "../modules/formCard";
import { gramsText, listName, subtotalRows } from "../modules/itemText";
import { ForeignWorth } from "./ForeignWorth";
import { GoldOffer } from "./GoldOffer";
import { ShareList } from "./ShareList";
import { SideSwitch } from "./SideSwitch";

interface Props {
	list: GoldList;
}

export const ListTotal = ({ list }: Props): ReactElement => {
	const i18n = useI18n();
	const { t, money, name, language } = i18n;
	const side = useAppSelector(selectGoldSide);
	const [isComparing, setComparing] = useState(false);
	// A long list is summed after its new line has been drawn.
	const lines = useDeferredValue(list.lines);
	const lots = lines.map(({ lot }) => lot);
	const items = subtotalsOf(lots).map(({ lot }) => lot);
	const codes = items.map(pricedBy);
	const book = useBook([...codes, ...Object.values(KARAT_QUOTES)]);
	const total = goldTotal(book, items);
	const otherSide = side === "buy" ? "sell" : "buy";

	return (
		<Card style={FORM_CARD}>
			<Headline
				size="hero"
				label={t(`gold.total.${side}`)}
				figure={formatAmount(total.value[side], "TRY", language)}
				unit="₺"
				testID="gold-result"
			/>
			{total.unpriced.length > 0 && (
				<Note warning testID="gold-left-out">
					{t("gold.leavesOut", { names: total.unpriced.map(name).join(", ") })}
				</Note>
			)}
			<QuoteAge always withSource codes={codes} />
			<View testID="gold-subtotals" style={styles.subtotals}>
				{subtotalRows(book, lots, side, i18n).map(([label, value]) => (
					<FigureRow key={label} label={label} value={value} />
				))}
			</View>
			<SideSwitch />
			<FigureRow
				label={t(`gold.total.${otherSide}`)}
				value={money(total.value[otherSide], "TRY")}
				testID="gold-other-side"
			/>
			<FigureRow label={t("gold.fineAll")} value={gramsText(total.fineGrams, i18n)} testID="gold-fine" />
			<ForeignWorth lira={total.value[side]} side={side} />
			<View style={styles.actions}>
				<LinkButton title={t("offer.title")} testID="gold-compare" onPress={() => setComparing(true)} />
				<ShareList list={list} />
			</View>
			{isComparing && (
				<Sheet title={listName(list, i18n)} onClose={() => setComparing(false)}>
					<ScrollArea>
						<GoldOffer
							field="listOffer"
							range={fairRangeOf(book, lines, side)}
							names={{ value: t("gold.value"), quoted: t("gold.karatQuotes") }}
						>
							<SideSwitch />
						</GoldOffer>
					</ScrollArea>
				</Sheet>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	subtotals: { gap: 4 },
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
	},
});
