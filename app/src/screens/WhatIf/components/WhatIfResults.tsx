import { formatAmount, formatRate, legsOf, WHAT_IF_RIVALS, whatIf } from "@lira/core";
import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { ChangePill } from "../../../components/ChangePill";
import { ChangeRow } from "../../../components/ChangeRow";
import { Headline } from "../../../components/Headline";
import { HistoryState } from "../../../components/HistoryState";
import { Label } from "../../../components/Label";
import { Line } from "../../../components/Line";
import { QuoteAge } from "../../../components/QuoteAge";
import { SectionHeader } from "../../../components/SectionHeader";
import { formatDay } from "../../../modules/dates";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { useHistories } from "../../Detail/modules/useHistories";
import { selectBook } from "../../Markets/modules/selectors";

interface Props {
	code: string;
	/** Null while the form has a problem. It stays mounted then, so that typing doesn't load the history again. */
	stake: { date: string; amount: string } | null;
}

export const WhatIfResults = ({ code, stake }: Props): ReactElement | null => {
	const { t, name, money, language } = useWords();
	const book = useAppSelector(selectBook);
	const load = useHistories([...legsOf(code), ...WHAT_IF_RIVALS], "1Y");
	if (!stake) return null;
	if (!load.complete) return <HistoryState load={load} />;

	const outcomeOf = (each: string): ReturnType<typeof whatIf> =>
		whatIf(book, load.histories, each, stake.date, stake.amount);
	const result = outcomeOf(code);

	return (
		<>
			<Card>
				{result ? (
					<>
						<Headline
							label={t("whatIf.today")}
							figure={formatAmount(result.value, "TRY", language)}
							unit="TRY"
							testID="what-if-value"
						>
							<ChangePill percent={result.change} testID="what-if-change" />
						</Headline>
						<Line
							label={t("whatIf.priceThen", { date: formatDay(result.date, language) })}
							value={formatRate(result.priceThen, language)}
							testID="what-if-then"
						/>
						<QuoteAge always withSource codes={[code]} />
					</>
				) : (
					<Label bold tone="warning" testID="what-if-no-data">
						{legsOf(code).every((leg) => book[leg]) ? t("whatIf.noData") : t("gold.noQuote", { names: name(code) })}
					</Label>
				)}
				<HistoryState load={load} />
			</Card>
			<SectionHeader icon="git-compare-outline" title={t("whatIf.compared")} />
			<Card>
				{WHAT_IF_RIVALS.map((rival) => {
					const outcome = outcomeOf(rival);
					return (
						<ChangeRow
							key={rival}
							code={rival}
							title={name(rival)}
							figure={money(outcome?.value ?? null, "TRY")}
							change={outcome?.change ?? null}
							testID={`what-if-${rival}`}
						/>
					);
				})}
			</Card>
		</>
	);
};
