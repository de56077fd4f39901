import { goldValue, grossGrams } from "@lira/core";
import { type ReactElement, useDeferredValue } from "react";
import { Card } from "../../../components/Card";
import { useWords } from "../../../modules/words";
import { coinsFrom } from "../modules/items";
import { useGoldField, useGoldForm } from "../modules/useGoldForm";
import { AddToList } from "./AddToList";
import { CoinChoice } from "./CoinChoice";
import { CoinFacts } from "./CoinFacts";
import { CountField } from "./CountField";
import { GoldOffer } from "./GoldOffer";
import { ItemResult } from "./ItemResult";

export const CoinsMode = (): ReactElement => {
	const { t } = useWords();
	const { change, book, side } = useGoldForm();
	const coin = useGoldField("coin");
	const count = useGoldField("count");
	// The lesser figures follow the headline, so that they don't hold a key up.
	const settled = coinsFrom(coin, useDeferredValue(count));

	return (
		<>
			<Card>
				<ItemResult label={t(`gold.coinWorth.${side}`)} item={coinsFrom(coin, count)} code={coin} />
				<CountField count={count} onChange={(typed) => change({ count: typed })} testID="gold-count" />
				<CoinChoice coin={coin} onChange={(chosen) => change({ coin: chosen })} scope="gold" />
				<CoinFacts coin={coin} item={settled} />
				<AddToList />
			</Card>
			<GoldOffer
				field="coinsOffer"
				value={settled && goldValue(book, settled, side)}
				grams={settled && grossGrams(settled)}
			/>
		</>
	);
};
