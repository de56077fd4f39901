import { goldValue, grossGrams } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { coinsFrom } from "../modules/items";
import { useDeferredField, useGoldField, useGoldForm } from "../modules/useGoldForm";
import { AddToList } from "./AddToList";
import { CoinChoice } from "./CoinChoice";
import { CoinFacts } from "./CoinFacts";
import { CountField } from "./CountField";
import { GoldOffer } from "./GoldOffer";
import { ItemResult } from "./ItemResult";
import { Typed } from "./Typed";

export const CoinsMode = (): ReactElement => {
	const { t } = useI18n();
	const { change, book, side } = useGoldForm();
	const coin = useGoldField("coin");
	const item = coinsFrom(coin, useDeferredField("count"));

	return (
		<>
			<Card>
				<ItemResult label={t(`gold.coinWorth.${side}`)} item={item} code={coin} />
				<Typed field="count">
					{(count) => <CountField count={count} onChange={(typed) => change({ count: typed })} testID="gold-count" />}
				</Typed>
				<CoinChoice coin={coin} onChange={(chosen) => change({ coin: chosen })} scope="gold" />
				<CoinFacts coin={coin} item={item} />
				<AddToList />
			</Card>
			<GoldOffer field="coinsOffer" value={item && goldValue(book, item, side)} grams={item && grossGrams(item)} />
		</>
	);
};
