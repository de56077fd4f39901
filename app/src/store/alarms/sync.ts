import { alarmSchema, deviceSchema, HOUR } from "@lira/core";
import { createAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { flushStorage } from "@/store/persistence/flush";
import type { Thunk } from "@/store/types";
import { alarmTurned, deviceAccepted, editAccepted, serverListed } from "./alarmsSlice";
import { deviceCall, selectCanSync } from "./deviceCall";
import { collectMessages } from "./messages";

/** The server has refused an alarm for being past its limit. */
export const limitRefused = createAction("alarms/limitRefused");

const REFUSALS = [400, 409, 422];

/** Each step answers whether the server dealt with it. After one that it didn't, the rest waits for the next sync. */
type Step = Thunk<Promise<boolean>>;

const sendEdit =
	(id: string): Step =>
	async (dispatch, getState) => {
		const { items, queued } = getState().alarms;
		const [alarm, edits] = [items.find((each) => each.id === id), queued[id]];
		if (edits === undefined) return true;

		const { status, body } = await dispatch(
			deviceCall(`/alarms/${id}`, alarm ? { method: "PUT", data: alarm } : { method: "DELETE" }, alarmSchema),
		);
		if (status === 409 && alarm?.enabled) {
			dispatch(alarmTurned({ id, enabled: false }));
			dispatch(limitRefused());
			return true;
		}
		const isTaken = alarm ? body !== undefined : status === 204;
		if (isTaken) dispatch(editAccepted({ id, edits, alarm: body }));
		// A refusal of this one alarm leaves it queued, and must not hold up the others or the messages.
		return isTaken || REFUSALS.includes(status);
	};

const sendQueue = (): Step => async (dispatch, getState) => {
	const { items, queued } = getState().alarms;
	const enabled = new Set(items.filter((alarm) => alarm.enabled).map(({ id }) => id));
	// What frees a place under the limit goes first.
	const ids = Object.keys(queued).sort((one, other) => Number(enabled.has(one)) - Number(enabled.has(other)));
	// An alarm must be on the device before the server has it, or a crash could leave one that the app never saw.
	if (ids.length > 0) await dispatch(flushStorage());
	for (const id of ids) if (!(await dispatch(sendEdit(id)))) return false;
	return true;
};

// Without an alarm to miss, nothing shows that a server has lost its data. So it is told again each hour.
let summarySentAt = -Infinity;

const sendSummaryFlag = (): Step => async (dispatch, getState) => {
	const { items, pushInterests, summaryOn, summaryQueued } = getState().alarms;
	const isRecent = Math.abs(Date.now() - summarySentAt) < HOUR;
	// The answer also names the interests that the push gateway needs.
	const lacksInterests = items.length > 0 && pushInterests.length === 0;
	if (!summaryQueued && !lacksInterests && (isRecent || !summaryOn)) return true;
	const { body } = await dispatch(deviceCall("/device", { method: "PUT", data: { summaryOn } }, deviceSchema));
	if (!body) return false;
	dispatch(deviceAccepted(body));
	summarySentAt = Date.now();
	return true;
};

const refreshList = (): Step => async (dispatch) => {
	const { body } = await dispatch(deviceCall("/alarms", {}, z.array(alarmSchema)));
	if (body) dispatch(serverListed(body));
	return body !== undefined;
};

// Messages come before the list, so that the list shows every firing that a message has told of.
const STEPS = [sendQueue, sendSummaryFlag, collectMessages, refreshList, sendQueue, sendSummaryFlag];

let isRunning = false;
let isWanted = false;

/** Brings the server and the device into step. Runs never overlap, so a list can't be older than an edit that was sent. */
export const syncAlarms = (): Thunk<Promise<void>> => async (dispatch, getState) => {
	isWanted = true;
	if (isRunning) return;
	isRunning = true;
	try {
		while (isWanted && selectCanSync(getState())) {
			isWanted = false;
			for (const step of STEPS) if (!(await dispatch(step()))) break;
		}
	} finally {
		isRunning = false;
	}
};
