import { readSnapshot, STALE_AFTER } from "@lira/core";
import { callServer } from "@/modules/api/callServer";
import { serverNow, syncClock, timeOnReply } from "@/modules/api/serverClock";
import { newId } from "@/modules/platform/ids";
import type { Thunk } from "@/store/types";
import { callEnded, type CallOutcome, refreshShown } from "./connectionSlice";
import { isOutdated, snapshotReceived } from "./snapshotSlice";

/** A quick call would otherwise show "refreshing" too briefly to be seen. */
const LEAST_SHOWN = 700;

let underWay: AbortController | null = null;
let hideTimer: ReturnType<typeof setTimeout> | undefined;

const fetchPrices =
	(attempt: AbortController): Thunk<Promise<CallOutcome>> =>
	async (dispatch, getState) => {
		const { installId } = getState().device;
		let reply = await callServer(installId, "/quotes", { attempt });
		// A reply dated well before now is a cache's copy, or the phone's clock is wrong. A new address tells which.
		if (
			typeof reply !== "string" &&
			reply.status === 200 &&
			timeOnReply(reply.headers) < serverNow(getState().snapshot.clock) - STALE_AFTER
		) {
			reply = await callServer(installId, "/quotes", { attempt, params: { fresh: newId().slice(0, 8) } });
		}
		if (typeof reply === "string") return reply;
		if (reply.status !== 200) return "serverError";
		const received = readSnapshot(reply.data);
		if (!received) return "notPrices";

		const { saved, clock: before } = getState().snapshot;
		const clock = syncClock(before, timeOnReply(reply.headers));
		const receipt = { received, clock, at: serverNow(clock) };
		dispatch(snapshotReceived(receipt));
		return isOutdated(receipt, saved) ? "olderReply" : "ok";
	};

/** Calls for prices, unless a call is under way. With `anew`, that call is given up for this one. */
export const refreshPrices =
	({ anew = false }: { anew?: boolean } = {}): Thunk<Promise<void>> =>
	async (dispatch, getState) => {
		if (underWay && !anew) return;
		underWay?.abort();
		const attempt = new AbortController();
		underWay = attempt;
		const started = performance.now();
		clearTimeout(hideTimer);
		dispatch(refreshShown(true));

		const outcome = await dispatch(fetchPrices(attempt));
		if (underWay !== attempt) return;
		underWay = null;
		dispatch(callEnded({ outcome, now: serverNow(getState().snapshot.clock) }));
		hideTimer = setTimeout(
			() => dispatch(refreshShown(false)),
			Math.max(0, LEAST_SHOWN - (performance.now() - started)),
		);
	};
