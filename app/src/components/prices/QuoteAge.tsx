import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { ageNoteOf, selectIsSample, selectQuotesBehind } from "@/store/prices/selectors";
import { usePrices } from "@/store/prices/usePrices";
import { AppText, type AppTextProps } from "@/ui/text/AppText";
import { ageLabels } from "./ageLabels";

interface Props extends Pick<AppTextProps, "style" | "testID" | "align"> {
	/** The units that the figure beside it is in. */
	codes: readonly string[];
	/** Gives the age of current prices too, not only of old ones. */
	always?: boolean;
	/** Names the feeds. */
	withSource?: boolean;
}

/** The age of the prices behind a figure. */
export const QuoteAge = ({ codes, always, withSource, ...rest }: Props): ReactElement | null => {
	const i18n = useI18n();
	const { sources, sample, ...note } = usePrices((state) => {
		const quotes = selectQuotesBehind(state, codes);
		const names = withSource ? [...new Set(quotes.flatMap(({ source }) => source ?? []))].join(", ") : "";
		return { ...ageNoteOf(state, quotes, always), sources: names, sample: selectIsSample(state) };
	});
	if (note.age === null && !note.ahead) return null;

	const { t } = i18n;
	const age = t(sample ? "age.samplePrices" : "age.prices", { age: ageLabels(note, i18n).join(" · ") });
	return (
		<AppText size="caption" tone={note.frozen ? "warning" : "secondary"} bold={note.frozen} {...rest}>
			{sources && !sample ? `${age} · ${t("age.source", { names: sources })}` : age}
		</AppText>
	);
};
