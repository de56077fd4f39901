import { formatAmount, type GoldLot, goldValue } from "@lira/core";
import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { Headline } from "../../../components/Headline";
import { Phrase } from "../../../components/Phrase";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { workingOf } from "../modules/itemWords";
import { useGoldForm } from "../modules/useGoldForm";

interface Props {
	label: string;
	/** Null while a field can't be read. */
	item: GoldLot | null;
	/** The instrument that it is priced by. */
	code: string;
}

/** An item's value, with its working. It stands above the fields, where the keyboard can't cover it. */
export const ItemResult = ({ label, item, code }: Props): ReactElement => {
	const words = useWords();
	const { t, name, language } = words;
	const { book, side } = useGoldForm();
	const worked = useDeferredValue(item);
	return (
		<View>
			<Headline
				label={label}
				figure={formatAmount(item && goldValue(book, item, side), "TRY", language)}
				unit="TRY"
				testID="gold-result"
			/>
			<Phrase size="caption" tone={book[code] ? "secondary" : "warning"} testID="gold-working">
				{/* A space keeps the line's height, so that the fields don't jump while one is empty. */}
				{!book[code] ? t("gold.noQuote", { names: name(code) }) : worked ? workingOf(book, worked, side, words) : " "}
			</Phrase>
			<QuoteAge withSource always={code !== "GRA"} codes={[code]} />
		</View>
	);
};
