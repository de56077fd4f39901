import { type ReactElement, useDeferredValue } from "react";
import { Card } from "../../../components/Card";
import { useWords } from "../../../modules/words";
import { jewelryFrom } from "../modules/items";
import { useGoldField, useGoldForm } from "../modules/useGoldForm";
import { AddToList } from "./AddToList";
import { ItemResult } from "./ItemResult";
import { JewelryDeal } from "./JewelryDeal";
import { JewelryFacts } from "./JewelryFacts";
import { JewelryFields } from "./JewelryFields";

export const JewelryMode = (): ReactElement => {
	const { t } = useWords();
	const { change, side } = useGoldForm();
	const karat = useGoldField("karat");
	const grams = useGoldField("grams");
	// The lesser figures follow the headline, so that they don't hold a key up.
	const settled = jewelryFrom(karat, useDeferredValue(grams));

	return (
		<>
			<Card>
				<ItemResult label={t(`gold.worth.${side}`)} item={jewelryFrom(karat, grams)} code="GRA" />
				<JewelryFields karat={karat} grams={grams} onChange={change} scope="gold" />
				<JewelryFacts karat={karat} item={settled} />
				<AddToList />
			</Card>
			<JewelryDeal karat={karat} item={settled} />
		</>
	);
};
