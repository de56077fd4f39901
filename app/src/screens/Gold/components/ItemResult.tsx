import { type GoldLot, goldValue, newDatedOf } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { FigureText } from "@/ui/text/FigureText";
import { workingOf } from "../modules/itemText";
import { selectWorthFigure } from "../modules/selectors";
import { useGoldForm } from "../modules/useGoldForm";
import { GoldResult } from "./GoldResult";

interface Props {
	label: string;
	/** What the working is for. It follows the form a render later, and is null while a field can't be read. */
	item: GoldLot | null;
	/** The instrument that it is priced by. */
	code: string;
}

/** What the form's item is worth, with its working. It stands above the fields, where the keyboard can't cover it. */
export const ItemResult = ({ label, item, code }: Props): ReactElement => {
	const i18n = useI18n();
	const { t, name } = i18n;
	const { book, side } = useGoldForm();
	const asNew = item?.kind === "coin" ? goldValue(book, { ...item, code: newDatedOf(code) }, side) : null;
	const missing = t(asNew ? "gold.noOldQuote" : "gold.noQuote", { names: name(code), value: i18n.money(asNew, "TRY") });
	return (
		<View>
			<GoldResult label={label} select={selectWorthFigure} unit="₺" />
			<FigureText size="caption" tone={book[code] ? "secondary" : "warning"} testID="gold-working">
				{/* A space keeps the line's height, so that the fields don't jump while one is empty. */}
				{!book[code] ? missing : item ? workingOf(book, item, side, i18n) : " "}
			</FigureText>
			<QuoteAge withSource always={code !== "GRA"} codes={[code]} />
		</View>
	);
};
