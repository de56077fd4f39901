import { type Alarm, alarmSchema, deviceSchema, deviceStateSchema } from "@lira/core";
import { createAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { flushStorage } from "@/store/persistence/flush";
import type { Thunk } from "@/store/types";
import type { AppState } from "../rootReducer";
import { alarmTurned, deviceAccepted, editAccepted, serverListed } from "./alarmsSlice";
import { deviceCall, selectCanSync } from "./deviceCall";
import { deliverMessages } from "./messages";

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

const sendSummaryFlag = (): Step => async (dispatch, getState) => {
	const { summaryOn, summaryQueued } = getState().alarms;
	if (!summaryQueued) return true;
	const { body } = await dispatch(deviceCall("/device", { method: "PUT", data: { summaryOn } }, deviceSchema));
	if (body) dispatch(deviceAccepted(body));
	return body !== undefined;
};

const stateSchema = z.extend(deviceStateSchema, { messages: z.array(z.unknown()) });

/** The ETag of the server's state that was last taken in whole, and the list that came of it. */
let taken: { etag: string | undefined; items: Alarm[] } | null = null;

const takeServerState = (): Step => async (dispatch, getState) => {
	// A list that has changed since, by a push or in another tab, is compared anew.
	const known = taken?.items === getState().alarms.items ? taken.etag : undefined;
	const { status, body, etag } = await dispatch(deviceCall("/device", { etag: known }, stateSchema));
	if (!body) return status === 304;

	const isDelivered = await dispatch(deliverMessages(body.messages));
	dispatch(serverListed(body.alarms));
	dispatch(deviceAccepted(body));
	taken = isDelivered ? { etag, items: getState().alarms.items } : null;
	return true;
};

const STEPS = [sendQueue, sendSummaryFlag, takeServerState, sendQueue, sendSummaryFlag];

/** A device without alarms or a summary has nothing to tell the server, or to ask it. */
const isInUse = ({ alarms: { items, queued, summaryOn, summaryQueued } }: AppState): boolean =>
	items.length > 0 || Object.keys(queued).length > 0 || summaryOn || summaryQueued;

let isRunning = false;
let isWanted = false;

/** Brings the server and the device into step. Runs never overlap, so a list can't be older than an edit that was sent. */
export const syncAlarms = (): Thunk<Promise<void>> => async (dispatch, getState) => {
	isWanted = true;
	if (isRunning) return;
	isRunning = true;
	try {
		while (isWanted && selectCanSync(getState()) && isInUse(getState())) {
			isWanted = false;
			for (const step of STEPS) if (!(await dispatch(step()))) break;
		}
	} finally {
		isRunning = false;
	}
};
