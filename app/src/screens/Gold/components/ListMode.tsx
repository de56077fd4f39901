import { type GoldLot, goldTotal } from "@lira/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { Label } from "../../../components/Label";
import { LinkButton } from "../../../components/LinkButton";
import { Note } from "../../../components/Note";
import { useFirstScreenful } from "../../../modules/useFirstScreenful";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { GUTTER } from "../../../theme/metrics";
import { selectBook } from "../../Markets/modules/selectors";
import { lineAdded, lineChanged, MAX_LINES, selectGoldSide } from "../modules/goldSlice";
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
	const { t } = useWords();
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
					<Label size="title" bold>
						{t("gold.emptyList")}
					</Label>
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
