import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { FORM_CARD } from "../modules/formCard";
import { goldGramsIn, jewelryFrom } from "../modules/items";
import { useDeferredField, useGoldField, useGoldForm } from "../modules/useGoldForm";
import { AddToList } from "./AddToList";
import { ItemResult } from "./ItemResult";
import { JewelryDeal } from "./JewelryDeal";
import { JewelryFacts } from "./JewelryFacts";
import { JewelryFields } from "./JewelryFields";
import { SideSwitch } from "./SideSwitch";
import { StonesField } from "./StonesField";
import { Typed } from "./Typed";

export const JewelryMode = (): ReactElement => {
	const { t } = useI18n();
	const { change, side } = useGoldForm();
	const karat = useGoldField("karat");
	const stones = useGoldField("stones");
	const piece = { karat, stones, grams: useDeferredField("grams") };
	const item = jewelryFrom(piece);

	return (
		<>
			<Card style={FORM_CARD}>
				<SideSwitch />
				<ItemResult label={t(`gold.worth.${side}`)} item={item} code="GRA" />
				<Typed field="grams">
					{(grams) => <JewelryFields karat={karat} grams={grams} onChange={change} scope="gold" />}
				</Typed>
				<StonesField stones={stones} isTooHeavy={goldGramsIn(piece) === null} onChange={change} testID="gold-stones" />
				<JewelryFacts karat={karat} item={item} />
				<AddToList />
			</Card>
			<JewelryDeal karat={karat} item={item} />
		</>
	);
};
