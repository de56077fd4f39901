import { type GoldList, type GoldLot, pricedBy } from "@lira/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { Chip } from "@/ui/buttons/Chip";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { ChipGrid, GROWING } from "@/ui/layout/ChipGrid";
import { FORM_CARD } from "../modules/formCard";
import { describeItem, shortCoinName } from "../modules/itemText";
import { A_BRACELET, A_QUARTER } from "../modules/lineForm";
import { useLines } from "../modules/useLines";
import { IfRoom } from "./IfRoom";
import { LineSheet } from "./LineSheet";
import { NameField } from "./NameField";

const USUAL_GIFTS: GoldLot[] = [
	A_QUARTER,
	{ kind: "coin", code: "YARIM", count: "1" },
	{ kind: "coin", code: "TAM", count: "1" },
	{ kind: "gram", code: "GRA", count: "1" },
];
const OTHER_GIFTS: GoldLot[] = [A_BRACELET, { kind: "cash", code: "TRY", count: "1000" }, A_QUARTER];

interface Props {
	list: GoldList;
}

/** The next guest: a name, a gift and Add. */
export const QuickAdd = ({ list }: Props): ReactElement => {
	const i18n = useI18n();
	const { t } = i18n;
	const lines = useLines(list.id);
	const [giver, setGiver] = useState("");
	const [gift, setGift] = useState(A_QUARTER);
	const [other, setOther] = useState<GoldLot | null>(null);
	const add = (): void => {
		lines.add({ lot: gift, giver: giver.trim() || undefined });
		setGiver("");
	};

	return (
		<Card style={FORM_CARD}>
			<IfRoom list={list}>
				<View style={styles.row}>
					<View style={styles.name}>
						<NameField label={t("gold.giver")} name={giver} onChange={setGiver} testID="gold-giver" />
					</View>
					<MainButton title={t("gold.add")} testID="gold-add-gift" onPress={add} />
				</View>
				<ChipGrid role="radiogroup" label={t("gold.gift")}>
					{USUAL_GIFTS.map((lot) => (
						<Chip
							key={pricedBy(lot)}
							gold
							title={lot.kind === "coin" ? shortCoinName(lot.code, i18n) : "1 g"}
							aria-label={describeItem(lot, i18n)}
							chosen={lot === gift}
							testID={`gold-gift-${pricedBy(lot)}`}
							onPress={() => setGift(lot)}
							style={GROWING}
						/>
					))}
				</ChipGrid>
				<View style={styles.others}>
					{OTHER_GIFTS.map((lot) => (
						<LinkButton
							key={lot.kind}
							icon="add"
							title={t(lot.kind === "coin" ? "gold.otherGift" : `gold.kinds.${lot.kind}`)}
							testID={`gold-add-${lot.kind}`}
							onPress={() => setOther(lot)}
						/>
					))}
				</View>
			</IfRoom>
			{other && (
				<LineSheet
					listId={list.id}
					start={{ lot: other, giver }}
					extra="giver"
					onAdded={() => setGiver("")}
					onClose={() => setOther(null)}
				/>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
	name: { flex: 1 },
	others: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 12,
		marginVertical: -6,
	},
});
