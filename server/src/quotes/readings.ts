import { categoryOf } from "@lira/core";
import type { PricedRow } from "../feeds/reply";
import { isJump } from "../plausibility/movement";
import { isPrice } from "../plausibility/prices";
import { feedCloseOf } from "./previousClose";
import type { ScreenedReply } from "./screenReply";
import type { FeedState, Reading } from "./state";

/** These never rest in an open market, so each is also dated by its own last change. */
const RESTLESS = ["ONS", "BTC"];

const datingGroupOf = (code: string): string => categoryOf(code).replace("metal", "gold");

/** Feeds keep moving their own timestamp while their prices stand still, so a still group keeps the time that it had. */
const lastChangeOf = (rows: PricedRow[], before: FeedState["quotes"]): number => {
	const kept = rows.map(({ code, buy, sell }) => {
		const last = before[code];
		return last?.buy === buy && last.sell === sell ? last.updatedAt : Infinity;
	});
	return Math.max(...kept);
};

/** A reply's plausible rows as readings, each with its true time. */
export const toReadings = ({ rows, derived }: ScreenedReply, before: FeedState["quotes"], now: number): Reading[] => {
	const groups = new Set(rows.map(({ code }) => datingGroupOf(code)));
	const lastChanges = new Map(
		[...groups].map((group) => [
			group,
			lastChangeOf(
				rows.filter(({ code }) => datingGroupOf(code) === group),
				before,
			),
		]),
	);

	return [...rows, ...derived].map((row) => {
		const { code, buy, sell, usdPrice, updatedAt = now, daily } = row;
		const last = before[code];
		const ownChange = RESTLESS.includes(code) ? lastChangeOf([row], before) : Infinity;
		const changedAt = daily ? Infinity : Math.min(lastChanges.get(datingGroupOf(code)) ?? Infinity, ownChange);
		const isRepeat = last && !isJump(code, last.sell, sell) && !isJump(code, last.buy, buy);
		return {
			code,
			buy,
			sell,
			prevClose: feedCloseOf(row),
			usdPrice: isPrice(usdPrice) ? usdPrice : null,
			updatedAt: Math.min(updatedAt, changedAt, now),
			daily,
			seenAt: now,
			repeats: isRepeat ? (last.repeats ?? 0) + 1 : 0,
			jumpedAt: isRepeat ? last.jumpedAt : now,
		};
	});
};
