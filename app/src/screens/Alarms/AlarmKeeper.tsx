import { useNavigation } from "@react-navigation/native";
import { addListener, isAnyOf } from "@reduxjs/toolkit";
import { useEffect, useState } from "react";
import { onNotificationTap, readSystemPermission } from "../../modules/services/systemNotifications";
import { type Thunk, useAppDispatch, useAppSelector } from "../../store/hooks";
import { callEnded } from "../Markets/modules/connectionSlice";
import { selectAlarmLimit } from "../Paywall/modules/entitlementSlice";
import { checkEntitlement } from "../Paywall/modules/purchases";
import {
	alarmAdded,
	alarmDeleted,
	alarmTurned,
	limitApplied,
	permissionLearned,
	selectEnabledCount,
	selectExpectsMessages,
	summaryTurned,
} from "./modules/alarmsSlice";
import { setBackgroundTask } from "./modules/backgroundTask";
import { selectCanSync } from "./modules/deviceCall";
import { messageArrived } from "./modules/inboxSlice";
import { showMessages } from "./modules/messages";
import { limitRefused, syncAlarms } from "./modules/sync";

const WANTS_SYNC = isAnyOf(callEnded, alarmAdded, alarmTurned, alarmDeleted, limitApplied, summaryTurned);

/** A device without alarms or a summary has nothing to tell the server, or to ask it. */
const syncIfInUse = (): Thunk => (dispatch, getState) => {
	const { items, queued, summaryOn, summaryQueued, permission } = getState().alarms;
	if (items.length > 0 || Object.keys(queued).length > 0 || summaryOn || summaryQueued) void dispatch(syncAlarms());
	// The user may have changed it in the system's settings.
	if (permission !== null)
		readSystemPermission().then(
			(current) => dispatch(permissionLearned(current)),
			() => undefined,
		);
};

/** Keeps alarms, messages and the tier's limit in order for as long as the app is open. It shows nothing. */
export const AlarmKeeper = (): null => {
	const dispatch = useAppDispatch();
	const navigation = useNavigation();
	const canSync = useAppSelector(selectCanSync);
	const expectsMessages = useAppSelector(selectExpectsMessages);
	const limit = useAppSelector(selectAlarmLimit);
	const isOverLimit = useAppSelector(selectEnabledCount) > limit;
	const [confirmedLimit, setConfirmedLimit] = useState<number | null>(null);

	useEffect(() => {
		if (!canSync) return undefined;
		const stops = [
			dispatch(showMessages()),
			dispatch(addListener({ matcher: WANTS_SYNC, effect: () => dispatch(syncIfInUse()) })),
			dispatch(
				addListener({
					actionCreator: limitRefused,
					effect: () => navigation.navigate("alarms", { screen: "Paywall", initial: false }),
				}),
			),
		];
		dispatch(syncIfInUse());
		return () => stops.forEach((stop) => stop());
	}, [canSync, dispatch, navigation]);

	// A subscription that seems to have lapsed may have been renewed, so the store is asked before any alarm goes off.
	useEffect(() => {
		void dispatch(checkEntitlement()).then((answered) => setConfirmedLimit(answered ? limit : null));
	}, [dispatch, limit]);

	useEffect(() => {
		if (isOverLimit && confirmedLimit === limit) dispatch(limitApplied(limit));
	}, [confirmedLimit, dispatch, isOverLimit, limit]);

	useEffect(() => {
		// Where the system allows no background work, messages still come with each refresh.
		if (canSync) setBackgroundTask(expectsMessages).catch(() => undefined);
	}, [canSync, expectsMessages]);

	useEffect(
		() =>
			onNotificationTap((message) => {
				dispatch(messageArrived(message));
				if (message.kind === "summary") navigation.navigate("markets", { screen: "Markets", pop: true });
				else navigation.navigate("alarms", { screen: "Alarms", params: { id: message.alarmId }, pop: true });
			}),
		[dispatch, navigation],
	);

	return null;
};
