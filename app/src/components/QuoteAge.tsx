import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { ageNoteOf, selectIsSample, selectQuotesBehind } from "../screens/Markets/modules/selectors";
import { usePrices } from "../screens/Markets/modules/usePrices";
import { ageWords } from "./ageWords";
import { Label, type LabelProps } from "./Label";

interface Props extends Pick<LabelProps, "style" | "testID" | "align"> {
	/** The units that the figure beside it is in. */
	codes: readonly string[];
	/** Gives the age of current prices too, not only of old ones. */
	always?: boolean;
	/** Names the feeds. */
	withSource?: boolean;
}

/** The age of the prices behind a figure. */
export const QuoteAge = ({ codes, always, withSource, ...rest }: Props): ReactElement | null => {
	const words = useWords();
	const { sources, sample, ...note } = usePrices((state) => {
		const quotes = selectQuotesBehind(state, codes);
		const names = withSource ? [...new Set(quotes.flatMap(({ source }) => source ?? []))].join(", ") : "";
		return { ...ageNoteOf(state, quotes, always), sources: names, sample: selectIsSample(state) };
	});
	if (note.age === null) return null;

	const { t } = words;
	const age = t(sample ? "age.samplePrices" : "age.prices", { age: ageWords(note, words).join(" · ") });
	return (
		<Label size="caption" tone={note.frozen ? "warning" : "secondary"} bold={note.frozen} {...rest}>
			{sources && !sample ? `${age} · ${t("age.source", { names: sources })}` : age}
		</Label>
	);
};
