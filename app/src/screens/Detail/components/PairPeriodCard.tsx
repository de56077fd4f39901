import { formatRate, type Pair, pairHistory, pairLegs, type Range } from "@lira/core";
import { type ReactElement, useState } from "react";
import { PeriodView } from "@/components/prices/PeriodView";
import { type HistoryLoad, useHistory } from "@/components/prices/useHistory";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { Note } from "@/ui/text/Note";

interface Props {
	pair: Pair;
}

/** A pair has three legs at most: its two units, and the dollar for one that is quoted in dollars. */
export const PairPeriodCard = ({ pair }: Props): ReactElement => {
	const { t, language } = useI18n();
	const [range, setRange] = useState<Range>("1D");
	const legs = pairLegs(pair);
	const first = useHistory(legs[0], range);
	const loads = [first, useHistory(legs[1], range), useHistory(legs[2], range)].slice(0, legs.length);

	const histories = Object.fromEntries(legs.map((code, at) => [code, loads[at]?.points]));
	const load: HistoryLoad = {
		...first,
		points: loads.every(({ points }) => points) ? pairHistory(pair, histories) : undefined,
		failed: loads.some(({ failed }) => failed),
		age: Math.max(...loads.map(({ age }) => age)),
		retry: () => loads.forEach(({ retry }) => retry()),
	};
	return (
		<Card>
			<PeriodView
				range={range}
				onRange={setRange}
				load={load}
				code={legs[0] ?? "USD"}
				writePrice={(rate) => formatRate(rate, language)}
			/>
			{legs.length > 1 && <Note>{t("detail.crossHint")}</Note>}
		</Card>
	);
};
