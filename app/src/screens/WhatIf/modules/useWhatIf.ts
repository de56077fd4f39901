import { legsOf, whatIf } from "@lira/core";
import { type HistoryLoad, useHistory } from "@/components/prices/useHistory";
import { useBook } from "@/store/prices/useBook";

export interface Stake {
	date: string;
	amount: string;
}

interface Outcome {
	result: ReturnType<typeof whatIf>;
	load: HistoryLoad;
}

/** What a stake in one instrument came to. A price in dollars needs the dollar's history too. */
export const useWhatIf = (code: string, stake: Stake | null): Outcome => {
	const book = useBook([code]);
	const own = useHistory(code, "1Y");
	const leg = legsOf(code).at(-1) ?? code;
	const other = useHistory(leg, "1Y");
	return {
		result: stake && whatIf(book, { [code]: own.points, [leg]: other.points }, code, stake.date, stake.amount),
		load: own.points && !own.failed ? other : own,
	};
};
