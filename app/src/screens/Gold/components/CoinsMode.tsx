import { fairRangeOf } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { FORM_CARD } from "../modules/formCard";
import { coinsFrom } from "../modules/items";
import { useDeferredField, useGoldField, useGoldForm } from "../modules/useGoldForm";
import { AddToList } from "./AddToList";
import { CoinChoice } from "./CoinChoice";
import { CoinFacts } from "./CoinFacts";
import { CountField } from "./CountField";
import { GoldOffer } from "./GoldOffer";
import { ItemResult } from "./ItemResult";
import { OldAndNew } from "./OldAndNew";
import { SideSwitch } from "./SideSwitch";
import { Typed } from "./Typed";

export const CoinsMode = (): ReactElement => {
	const { t } = useI18n();
	const { change, book, side } = useGoldForm();
	const coin = useGoldField("coin");
	const item = coinsFrom(coin, useDeferredField("count"));

	return (
		<>
			<Card style={FORM_CARD}>
				<SideSwitch />
				<ItemResult label={t(`gold.coinWorth.${side}`)} item={item} code={coin} />
				<Typed field="count">
					{(count) => <CountField count={count} onChange={(typed) => change({ count: typed })} testID="gold-count" />}
				</Typed>
				<CoinChoice coin={coin} onChange={(chosen) => change({ coin: chosen })} scope="gold" />
				<OldAndNew coin={coin} count={item?.count} />
				<CoinFacts coin={coin} item={item} />
				<AddToList />
			</Card>
			<GoldOffer
				field="coinsOffer"
				range={item && fairRangeOf(book, [{ lot: item }], side)}
				names={{ value: t("gold.coinQuote") }}
				isIncomplete={!item}
			/>
		</>
	);
};
