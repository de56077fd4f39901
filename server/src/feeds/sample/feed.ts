import { INSTRUMENTS, istanbulMidnight } from "@lira/core";
import type { Feed } from "../reply";
import { sampleBuy, sampleSell } from "./prices";

/** The market that runs without FEEDS. It calls no host. */
export const createSampleFeed = (now: () => number): Feed => ({
	name: "sample",
	everySeconds: 60,
	trust: [],
	read: async () => {
		const at = now();
		return INSTRUMENTS.map(({ code }) => ({
			code,
			buy: sampleBuy(code, at),
			sell: sampleSell(code, at),
			prevClose: sampleSell(code, istanbulMidnight(at)),
			updatedAt: at,
		}));
	},
});
