import { asTyped, type GoldLot } from "@lira/core";
import { type ReactElement, useState } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { coinsFrom, jewelryFrom } from "../modules/items";
import { CoinChoice } from "./CoinChoice";
import { CountField } from "./CountField";
import { JewelryFields } from "./JewelryFields";

interface Props {
	title: string;
	/** What the fields start with. */
	start: GoldLot;
	onSave: (item: GoldLot) => void;
	onClose: () => void;
}

/** Adds or changes a line of the list. */
export const LineSheet = ({ title, start, onSave, onClose }: Props): ReactElement => {
	const { t, language } = useI18n();
	const [count, setCount] = useState(asTyped(start.count, language));
	const [coin, setCoin] = useState(start.kind === "coin" ? start.code : "");
	const [piece, setPiece] = useState(
		start.kind === "jewelry" ? { karat: start.karat, grams: asTyped(start.grams, language) } : null,
	);
	const item = piece ? jewelryFrom(piece.karat, piece.grams, count) : coinsFrom(coin, count);

	const save = (): void => {
		if (item) onSave(item);
		onClose();
	};

	return (
		<Sheet title={title} onClose={onClose}>
			<ScrollArea>
				<Card>
					{piece ? (
						<JewelryFields {...piece} onChange={(changes) => setPiece({ ...piece, ...changes })} scope="line" />
					) : (
						<CoinChoice coin={coin} onChange={setCoin} scope="line" />
					)}
					<CountField count={count} onChange={setCount} testID="line-count" />
					<MainButton title={t("action.save")} testID="line-save" disabled={!item} onPress={save} />
				</Card>
			</ScrollArea>
		</Sheet>
	);
};
