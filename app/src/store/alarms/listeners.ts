import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { setBackgroundTask } from "@/modules/platform/backgroundTask";
import { readSystemPermission } from "@/modules/platform/systemNotifications";
import { pushGateway } from "@/modules/services/pushGateway";
import { checkEntitlement } from "@/store/entitlement/purchases";
import { selectAlarmLimit } from "@/store/entitlement/selectors";
import { callEnded } from "@/store/prices/connectionSlice";
import type { AppDispatch, Select, Thunk } from "@/store/types";
import { backupMerged } from "../backup/backupMerged";
import { listen } from "../listen";
import {
	alarmDeleted,
	alarmRestored,
	alarmSaved,
	alarmTurned,
	limitApplied,
	permissionLearned,
	summaryTurned,
} from "./alarmsSlice";
import { selectCanSync } from "./deviceCall";
import { showMessage } from "./messages";
import { selectEnabledCount, selectExpectsMessages } from "./selectors";
import { syncAlarms } from "./sync";

const listenersStarted = createAction("alarms/listenersStarted");
const WANTS_SYNC = isAnyOf(
	callEnded,
	backupMerged,
	alarmSaved,
	alarmRestored,
	alarmTurned,
	alarmDeleted,
	limitApplied,
	summaryTurned,
);

type Listener = Thunk<() => void>;

const ignore = (): void => undefined;

/** Runs `effect` with the selected value at the start, and whenever it changes. It waits for the stored alarms. */
const whenChanged =
	<Value>(select: Select<Value>, effect: (value: Value) => unknown): Listener =>
	(dispatch) => {
		// Kept here, since a tier can lapse between two states that are alike.
		let last: [Value] | null = null;
		return (dispatch as AppDispatch)(
			listen({
				predicate: (_action, state) => selectCanSync(state) && !(last && shallowEqual(last[0], select(state))),
				effect: (_action, { getState }) => {
					last = [select(getState())];
					effect(last[0]);
				},
			}),
		);
	};

const syncWithPermission = (): Thunk => (dispatch, getState) => {
	const { permission } = getState().alarms;
	void dispatch(syncAlarms());
	// The user may have changed it in the system's settings.
	if (permission !== null) readSystemPermission().then((current) => dispatch(permissionLearned(current)), ignore);
};

const keepInSync: Listener = (dispatch) =>
	(dispatch as AppDispatch)(
		listen({
			predicate: (action, state, before) =>
				selectCanSync(state) && (WANTS_SYNC(action) || listenersStarted.match(action) || !selectCanSync(before)),
			effect: () => dispatch(syncWithPermission()),
		}),
	);

const showPushedMessages: Listener = (dispatch) =>
	pushGateway.onReceive((message) => void dispatch(showMessage(message)));

const subscribeToInterests: Listener = whenChanged(
	({ alarms }) => (alarms.permission === "granted" ? alarms.pushInterests : []),
	// If the push service can't be reached, the next start tries again.
	(interests) =>
		interests.length > 0 &&
		pushGateway
			.getToken()
			.then((token) => pushGateway.subscribe(token, interests))
			.catch(ignore),
);

/** A subscription that seems to have lapsed may have been renewed, so the store is asked before any alarm goes off. */
const applyTierLimit: Listener = (dispatch, getState) =>
	dispatch(
		whenChanged(
			(state) => ({ limit: selectAlarmLimit(state), isOver: selectEnabledCount(state) > selectAlarmLimit(state) }),
			async () => {
				const isAnswered = await dispatch(checkEntitlement());
				const limit = selectAlarmLimit(getState());
				if (isAnswered && selectEnabledCount(getState()) > limit) dispatch(limitApplied(limit));
			},
		),
	);

/** Where the system allows no background work, messages still come with each refresh. */
const scheduleBackgroundTask: Listener = whenChanged(selectExpectsMessages, (wanted) =>
	setBackgroundTask(wanted).catch(ignore),
);

/** Keeps alarms, messages and the tier's limit in order while the app is open. Returns what stops it. */
export const startAlarmListeners = (): Thunk<() => void> => (dispatch) => {
	const listeners = [keepInSync, showPushedMessages, subscribeToInterests, applyTierLimit, scheduleBackgroundTask];
	const stops = listeners.map((listener) => dispatch(listener));
	dispatch(listenersStarted());
	return () => stops.forEach((stop) => stop());
};
