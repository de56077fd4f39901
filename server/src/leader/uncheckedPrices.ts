import { DIRECTIONS, isAlarmMet } from "@lira/core";
import type { Context } from "../context";
import { pricesForAlarms, type Publication } from "../quotes/publication";
import { currentQuotes, fireAlarms, type Trigger } from "../alarms/fire";

export const triggersOf = (publication: Publication, now: number): Trigger[] => {
	const snapshot = pricesForAlarms(publication);
	const sample = snapshot?.sample === true;
	return currentQuotes(snapshot, now).flatMap((quote) =>
		DIRECTIONS.map((direction) => ({ quote, direction, sample, skipped: publication.skipped?.[quote.code] })),
	);
};

/** Each instrument's highest and lowest price of those whose alarms could not be fired. */
export class UncheckedPrices {
	private readonly furthest = new Map<string, Trigger>();

	/** Fires what these prices reach, and what the unchecked ones did. If that fails, these are kept too. */
	async fireWith(context: Context, publication: Publication, servedAt: number, signal: AbortSignal): Promise<void> {
		const triggers = triggersOf(publication, servedAt);
		try {
			await fireAlarms(context, [...this.furthest.values(), ...triggers], signal);
			if (!signal.aborted) return this.furthest.clear();
			this.keep(triggers, servedAt);
		} catch (error) {
			this.keep(triggers, servedAt);
			throw error;
		}
	}

	private keep(triggers: readonly Trigger[], servedAt: number): void {
		for (const trigger of triggers) {
			const { quote, direction, skipped } = trigger;
			// One that skips some levels can't stand for one that doesn't.
			const key = `${quote.code} ${direction} ${skipped !== undefined}`;
			const level = this.furthest.get(key)?.quote.sell;
			if (level === undefined || isAlarmMet({ direction, level }, quote.sell))
				this.furthest.set(key, { ...trigger, servedAt });
		}
	}
}
