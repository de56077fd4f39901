import type { Silence } from "../../../modules/api";

export type CallOutcome = "ok" | Silence | "noNetwork" | "serverError" | "notPrices" | "olderReply";

interface ConnectionState {
	/** How the latest call for prices ended. Null until one has. */
	outcome: CallOutcome | null;
	refreshing: boolean;
	hasNetwork: boolean;
	/** The server's time at the latest call that succeeded. */
	checkedAt: number | null;
	/** The server's time, moved on every few seconds. Null until the saved clock has been read. */
	now: number | null;
}

export const NO_CALL_YET: ConnectionState = {
	outcome: null,
	refreshing: false,
	hasNetwork: true,
	checkedAt: null,
	now: null,
};
