import { type GoldLot, goldTotal } from "@lira/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { lineAdded, lineChanged, MAX_LINES } from "@/store/gold/goldSlice";
import { selectGoldSide } from "@/store/gold/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectBook } from "@/store/prices/selectors";
import { GUTTER } from "@/theme/metrics";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Card } from "@/ui/layout/Card";
import { useFirstScreenful } from "@/ui/layout/useFirstScreenful";
import { AppText } from "@/ui/text/AppText";
import { Note } from "@/ui/text/Note";
import { GoldOffer } from "./GoldOffer";
import { LineSheet } from "./LineSheet";
import { ListLine } from "./ListLine";
import { ListTotal } from "./ListTotal";

const NEW_LINES: Record<"addJewelry" | "addCoins", GoldLot> = {
	addJewelry: { kind: "jewelry", karat: 22, grams: "10", count: "1" },
	addCoins: { kind: "coin", code: "CEYREK", count: "1" },
};
type Adding = keyof typeof NEW_LINES;

export const ListMode = (): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const lines = useAppSelector(({ gold }) => gold.lines);
	const mounted = useFirstScreenful(lines);
	const side = useAppSelector(selectGoldSide);
	const total = goldTotal(useAppSelector(selectBook), lines);
	const [editing, setEditing] = useState<Adding | number | null>(null);
	const edited = typeof editing === "number" ? lines[editing] : editing && NEW_LINES[editing];

	return (
		<>
			{lines.length > 0 ? (
				<ListTotal lines={lines} total={total} />
			) : (
				<Card>
					<AppText size="title" bold>
						{t("gold.emptyList")}
					</AppText>
					<Note size="small">{t("gold.emptyListHint")}</Note>
				</Card>
			)}
			<View style={styles.actions}>
				{lines.length >= MAX_LINES ? (
					<Note warning>{t("gold.listFull", { max: MAX_LINES })}</Note>
				) : (
					(["addJewelry", "addCoins"] as const).map((adding) => (
						<LinkButton
							key={adding}
							icon="add-circle-outline"
							title={t(`gold.${adding}`)}
							testID={`gold-add-${NEW_LINES[adding].kind}`}
							onPress={() => setEditing(adding)}
						/>
					))
				)}
			</View>
			{mounted.map((item, at) => (
				<ListLine key={at} at={at} item={item} onEdit={setEditing} />
			))}
			{/* An offer for the whole list can't be held against a total that leaves some of it out. */}
			{lines.length > 0 && (
				<GoldOffer
					field="listOffer"
					value={total.unpriced.length > 0 ? null : total.value[side]}
					grams={total.grossGrams}
				/>
			)}
			{editing !== null && edited && (
				<LineSheet
					title={t(typeof editing === "number" ? "gold.edit" : `gold.${editing}`)}
					start={edited}
					onSave={(item) =>
						dispatch(typeof editing === "number" ? lineChanged({ at: editing, item }) : lineAdded(item))
					}
					onClose={() => setEditing(null)}
				/>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 16,
		paddingHorizontal: GUTTER + 4,
	},
});
