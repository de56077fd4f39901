import {
	asTyped,
	type Holding,
	type HoldingKind,
	kindOf,
	type Language,
	NO_AMOUNT,
	pastDateProblem,
	readField,
	type TypedAmount,
} from "@lira/core";
import { lightFormat } from "date-fns/lightFormat";

export const MAX_NOTE_LENGTH = 200;
export const FIRST_OF_KIND: Record<HoldingKind, string> = { gold: "GRA", cash: "USD", crypto: "BTC" };

export interface HoldingForm {
	code: string;
	quantity: TypedAmount;
	unitCost: TypedAmount;
	date: string;
	note: string;
}

export const formOf = (holding: Holding | undefined, language: Language): HoldingForm => ({
	code: holding?.code ?? FIRST_OF_KIND.gold,
	quantity: holding ? asTyped(holding.quantity, language) : NO_AMOUNT,
	unitCost: holding?.unitCostTry ? asTyped(holding.unitCostTry, language) : NO_AMOUNT,
	date: holding?.acquiredAt ?? "",
	note: holding?.note ?? "",
});

/** East of Istanbul the user's today comes earlier, and that is not the future either. */
export const dateProblem = (date: string, istanbulToday: string, now: number): "invalid" | "future" | undefined =>
	pastDateProblem(date, istanbulToday) && pastDateProblem(date, lightFormat(now, "yyyy-MM-dd"));

/** Null while an amount can't be read. A cost of 0 is a gift. */
export const holdingFrom = (id: string, { code, quantity, unitCost, date, note }: HoldingForm): Holding | null => {
	const amount = readField(quantity, "positive").value;
	const cost = readField(unitCost, "any");
	if (!amount || (cost.problem && unitCost.text.trim() !== "")) return null;
	return {
		id,
		kind: kindOf(code),
		code,
		quantity: amount,
		unitCostTry: cost.value ?? null,
		acquiredAt: date || null,
		note: note.trim() || null,
	};
};
