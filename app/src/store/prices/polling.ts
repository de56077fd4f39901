import { MINUTE, SECOND } from "@lira/core";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { carryForward, serverNow } from "@/modules/api/serverClock";
import type { Thunk } from "@/store/types";
import { networkChanged, timePassed } from "./connectionSlice";
import { refreshPrices } from "./refresh";
import { clockCarried } from "./snapshotSlice";

const POLL_EVERY = MINUTE;
const TICK_EVERY = 5 * SECOND;

const tick = (): Thunk => (dispatch, getState) => {
	const { clock } = getState().snapshot;
	const carried = clock && carryForward(clock);
	if (carried) dispatch(clockCarried(carried));
	dispatch(timePassed(serverNow(carried ?? clock)));
};

/** Polls while the app is in front, and at once when it or the network comes back. Returns what stops it. */
export const startPolling = (): Thunk<() => void> => (dispatch, getState) => {
	let timers: ReturnType<typeof setInterval>[] = [];

	const pause = (): void => {
		timers.forEach(clearInterval);
		timers = [];
	};

	const onTick = (): void => {
		dispatch(tick());
		// With nothing to show, a minute is too long to wait.
		if (!getState().snapshot.saved) void dispatch(refreshPrices());
	};

	// A call from before the app was suspended, or the network was lost, is given up.
	const resume = (): void => {
		pause();
		dispatch(tick());
		void dispatch(refreshPrices({ anew: true }));
		timers = [setInterval(() => void dispatch(refreshPrices()), POLL_EVERY), setInterval(onTick, TICK_EVERY)];
	};

	const onAppState = (state: string): void => {
		if (state === "background") pause();
		else if (timers.length === 0) resume();
	};

	const onNetwork = ({ isConnected = true }: NetworkState): void => {
		if (isConnected === getState().connection.hasNetwork) return;
		dispatch(networkChanged(isConnected));
		if (isConnected && timers.length > 0) resume();
	};

	const subscriptions = [AppState.addEventListener("change", onAppState), addNetworkStateListener(onNetwork)];
	getNetworkStateAsync().then(onNetwork, () => undefined);
	onAppState(AppState.currentState);

	return () => {
		pause();
		subscriptions.forEach((subscription) => subscription.remove());
	};
};
