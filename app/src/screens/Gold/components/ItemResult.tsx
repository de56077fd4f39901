import type { GoldLot } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Phrase } from "../../../components/Phrase";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { workingOf } from "../modules/itemWords";
import { selectWorthFigure } from "../modules/selectors";
import { useGoldForm } from "../modules/useGoldForm";
import { LiveHeadline } from "./LiveHeadline";

interface Props {
	label: string;
	/** What the working is for. It trails the form, and is null while a field can't be read. */
	item: GoldLot | null;
	/** The instrument that it is priced by. */
	code: string;
}

/** What the form's item is worth, with its working. It stands above the fields, where the keyboard can't cover it. */
export const ItemResult = ({ label, item, code }: Props): ReactElement => {
	const words = useWords();
	const { t, name } = words;
	const { book, side } = useGoldForm();
	return (
		<View>
			<LiveHeadline label={label} select={selectWorthFigure} unit="TRY" />
			<Phrase size="caption" tone={book[code] ? "secondary" : "warning"} testID="gold-working">
				{/* A space keeps the line's height, so that the fields don't jump while one is empty. */}
				{!book[code] ? t("gold.noQuote", { names: name(code) }) : item ? workingOf(book, item, side, words) : " "}
			</Phrase>
			<QuoteAge withSource always={code !== "GRA"} codes={[code]} />
		</View>
	);
};
