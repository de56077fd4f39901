import {
	coinPremium,
	fineGrams,
	formatChange,
	type GoldLot,
	goldValue,
	grossGrams,
	NO_FIGURE,
	roundTripCost,
} from "@lira/core";
import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { Line } from "../../../components/Line";
import { useWords } from "../../../modules/words";
import { coinsFrom } from "../modules/items";
import { gramsText } from "../modules/itemWords";
import { useGoldForm } from "../modules/useGoldForm";
import { AddToList } from "./AddToList";
import { CoinChoice } from "./CoinChoice";
import { CountField } from "./CountField";
import { ForeignWorth } from "./ForeignWorth";
import { GoldOffer } from "./GoldOffer";
import { ItemResult } from "./ItemResult";

export const CoinsMode = (): ReactElement => {
	const words = useWords();
	const { t, money, language } = words;
	const { form, change, book, side } = useGoldForm();
	const item = coinsFrom(form.coin, form.count);
	const one: GoldLot = { kind: "coin", code: form.coin, count: "1" };
	const value = item && goldValue(book, item, side);
	const premium = coinPremium(book, form.coin, side);

	return (
		<>
			<Card>
				<ItemResult label={t(`gold.coinWorth.${side}`)} item={item} code={form.coin} />
				<CountField count={form.count} onChange={(count) => change({ count })} testID="gold-count" />
				<CoinChoice coin={form.coin} onChange={(coin) => change({ coin })} scope="gold" />
				<Line label={t("gold.weightEach")} value={gramsText(grossGrams(one), words)} testID="gold-weight" />
				<Line label={t("gold.fineEach")} value={gramsText(fineGrams(one), words)} testID="gold-fine-each" />
				<Line label={t("gold.fineAll")} value={gramsText(item && fineGrams(item), words)} testID="gold-fine" />
				<Line
					label={t("gold.premium")}
					value={premium ? `${money(premium.amount, "TRY")} (${formatChange(premium.percent, language)})` : NO_FIGURE}
					testID="gold-premium"
				/>
				<Line
					label={t("gold.roundTrip")}
					value={money(item && roundTripCost(book, item), "TRY")}
					testID="gold-round-trip"
				/>
				<ForeignWorth lira={value} side={side} />
				<AddToList item={item} />
			</Card>
			<GoldOffer field="coinsOffer" value={value} grams={item && grossGrams(item)} />
		</>
	);
};
