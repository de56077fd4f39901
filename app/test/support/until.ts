import { setTimeout as sleep } from "node:timers/promises";

const PAUSE = 25;
const TRIES = 400;

/** Waits in real time until `check` stops throwing. It counts tries, so that a busy machine only makes it slower. */
export const until = async (check) => {
	for (let tries = 1; ; tries++) {
		try {
			return await check();
		} catch (error) {
			if (tries === TRIES) throw error;
			await sleep(PAUSE);
		}
	}
};
