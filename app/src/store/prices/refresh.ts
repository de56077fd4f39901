import { readSnapshot, SECOND, STALE_AFTER } from "@lira/core";
import type { AxiosResponse } from "axios";
import { callServer, type NetworkFailure } from "@/modules/api/callServer";
import { serverNow, syncClock, timeOnReply } from "@/modules/api/serverClock";
import { newId } from "@/modules/platform/ids";
import type { Thunk } from "@/store/types";
import { callEnded, type CallOutcome, refreshShown } from "./connectionSlice";
import { isOutdated, snapshotReceived } from "./snapshotSlice";

/** A quick call would otherwise show "refreshing" too briefly to be seen. */
const LEAST_SHOWN = 700;

const DATE_HEADER_STEP = SECOND;
/** The status that a Wi-Fi's sign-in page answers with. */
const NETWORK_SIGN_IN = 511;

let underWay: AbortController | null = null;
let hideTimer: ReturnType<typeof setTimeout> | undefined;

const timeOf = (reply: AxiosResponse | NetworkFailure): number =>
	typeof reply !== "string" && reply.status === 200 ? timeOnReply(reply.headers) : NaN;

const fetchPrices =
	(attempt: AbortController): Thunk<Promise<CallOutcome>> =>
	async (dispatch, getState) => {
		const { installId } = getState().device;
		let reply = await callServer(installId, "/quotes", { attempt });
		const firstTime = timeOf(reply);
		// A reply dated well before now is a cache's copy, or the phone's clock is wrong. Only a live server's time moves on.
		const isInDoubt = firstTime < serverNow(getState().snapshot.clock) - STALE_AFTER;
		if (isInDoubt) {
			await new Promise((resolve) => setTimeout(resolve, DATE_HEADER_STEP));
			reply = await callServer(installId, "/quotes", { attempt, params: { fresh: newId().slice(0, 8) } });
		}
		const isReplay = isInDoubt && timeOf(reply) <= firstTime;
		if (typeof reply === "string") return reply;
		if (reply.status !== 200) return reply.status === NETWORK_SIGN_IN ? "notPrices" : "serverError";
		const received = readSnapshot(reply.data);
		if (!received) return "notPrices";

		const { saved, clock: before } = getState().snapshot;
		const clock = isReplay ? before : syncClock(before, timeOf(reply));
		const receipt = { received, clock, at: serverNow(clock) };
		dispatch(snapshotReceived(receipt));
		return isReplay || isOutdated(receipt, saved) ? "olderReply" : "ok";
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
