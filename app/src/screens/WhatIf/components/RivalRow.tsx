import type { ReactElement } from "react";
import { ChangeRow } from "@/components/prices/ChangeRow";
import { formatDay } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { type Stake, useWhatIf } from "../modules/useWhatIf";

interface Props {
	code: string;
	stake: Stake;
	/** The day that the main result starts from. */
	day: string;
}

/** The same money in another instrument. It names its day if that differs, and fails alone. */
export const RivalRow = ({ code, stake, day }: Props): ReactElement => {
	const { t, name, money, language } = useI18n();
	const { result, load } = useWhatIf(code, stake);
	const missing = load.points ? t("whatIf.noData") : t(load.failed ? "detail.failed" : "loading");
	const note = !result
		? missing
		: result.date === day
			? undefined
			: t("whatIf.priceThen", { date: formatDay(result.date, language) });
	return (
		<ChangeRow
			code={code}
			title={name(code)}
			note={note}
			figure={money(result?.value ?? null, "TRY")}
			change={result?.change ?? null}
			testID={`what-if-${code}`}
		/>
	);
};
