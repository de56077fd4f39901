import {
	type Alarm,
	alarmSchema,
	alarmsOverLimit,
	type Device,
	isSameCondition,
	MAX_ALARMS_KEPT,
	type Message,
} from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { withItem } from "@/modules/collections/lists";
import type { StoredFormat } from "@/store/persistence/storedFormat";
import { backupMerged } from "../backup/backupMerged";

const REMEMBERED_MESSAGES = 500;

const schema = z.object({
	items: z.array(alarmSchema),
	/** The alarms that the server has yet to hear of, each with a count of its edits. One that isn't in `items` is deleted. */
	queued: z.record(z.string(), z.int()),
	summaryOn: z.boolean(),
	summaryQueued: z.boolean(),
	pushInterests: z.array(z.string()),
	/** Null until the user has been asked. */
	permission: z.nullable(z.enum(["granted", "denied"])),
	/** So that a message whose acknowledgement was lost isn't shown again. */
	shownMessages: z.array(z.string()),
	/** The latest that were deleted. One may fire before the server hears of that, and its message isn't shown. */
	deleted: z.array(z.string()),
	/** Those that the tier's limit has turned off, and whether the user has yet to close the notice of it. */
	overLimit: z.array(z.string()),
	limitIsNews: z.boolean(),
});
type AlarmsState = z.infer<typeof schema>;

export const alarmsFormat: StoredFormat<AlarmsState> = {
	key: "alarms",
	schema,
	migrations: [(first) => ({ deleted: [], overLimit: [], limitIsNews: false, ...z.looseObject({}).parse(first) })],
};

const initialState: AlarmsState = {
	items: [],
	queued: {},
	summaryOn: false,
	summaryQueued: false,
	pushInterests: [],
	permission: null,
	shownMessages: [],
	deleted: [],
	overLimit: [],
	limitIsNews: false,
};

const enqueue = (state: AlarmsState, id: string): void => {
	state.queued[id] = (state.queued[id] ?? 0) + 1;
	state.overLimit = state.overLimit.filter((each) => each !== id);
};

const applyLimit = (state: AlarmsState, among: Alarm[], limit: number): void => {
	for (const alarm of alarmsOverLimit(among, limit)) {
		turn(state, alarm, false);
		state.overLimit.push(alarm.id);
		state.limitIsNews = true;
	}
};

const put = (state: AlarmsState, alarm: Alarm, at?: number): void => {
	state.items = withItem(state.items, alarm, at);
	state.deleted = state.deleted.filter((id) => id !== alarm.id);
	enqueue(state, alarm.id);
};

const remove = (state: AlarmsState, id: string): void => {
	state.items = state.items.filter((alarm) => alarm.id !== id);
	state.deleted = [...state.deleted, id].slice(-MAX_ALARMS_KEPT);
	enqueue(state, id);
};

const turn = (state: AlarmsState, alarm: Alarm, enabled: boolean): void => {
	// `triggeredAt` stays: it tells the server which firing this re-arms.
	Object.assign(alarm, { enabled, state: enabled ? "active" : alarm.state });
	enqueue(state, alarm.id);
};

export const alarmsSlice = createSlice({
	name: "alarms",
	initialState,
	reducers: {
		alarmSaved: (state, { payload }: PayloadAction<Alarm>) => put(state, payload),
		alarmRestored: (state, { payload: { alarm, at } }: PayloadAction<{ alarm: Alarm; at: number }>) =>
			put(state, alarm, at),
		alarmTurned(state, { payload: { id, enabled } }: PayloadAction<{ id: string; enabled: boolean }>) {
			const alarm = state.items.find((each) => each.id === id);
			if (alarm) turn(state, alarm, enabled);
		},
		alarmDeleted: (state, { payload }: PayloadAction<string>) => remove(state, payload),
		limitApplied: (state, { payload: limit }: PayloadAction<number>) => applyLimit(state, state.items, limit),
		/** For new alarms that must fit the room which the others leave. */
		limitAppliedTo: (state, { payload: { ids, room } }: PayloadAction<{ ids: string[]; room: number }>) =>
			applyLimit(
				state,
				state.items.filter(({ id }) => ids.includes(id)),
				room,
			),
		limitNoted(state) {
			state.limitIsNews = false;
		},
		/** An edit that was made while this one was on its way stays queued. */
		editAccepted(
			state,
			{ payload: { id, edits, alarm } }: PayloadAction<{ id: string; edits: number; alarm?: Alarm }>,
		) {
			if (state.queued[id] !== edits) return;
			const sent = state.items.find((each) => each.id === id);
			// The old level fired first, and the server kept that. The new one is sent again, now naming the firing.
			if (sent && alarm && !isSameCondition(sent, alarm)) {
				sent.triggeredAt = alarm.triggeredAt;
				return;
			}
			delete state.queued[id];
			state.items = state.items.map((each) => (each.id === id && alarm ? alarm : each));
		},
		/** What is queued wins over the server's list, and an unfired alarm that the server has lost is queued again. */
		serverListed(state, { payload }: PayloadAction<Alarm[]>) {
			const listed = new Map(payload.map((alarm) => [alarm.id, alarm]));
			const known = new Set([...state.items.map(({ id }) => id), ...Object.keys(state.queued)]);
			const lost = state.items.filter(
				(alarm) => alarm.state === "active" && !listed.has(alarm.id) && !state.queued[alarm.id],
			);
			state.items = [
				...state.items.map((alarm) => (state.queued[alarm.id] ? alarm : (listed.get(alarm.id) ?? alarm))),
				...payload.filter(({ id }) => !known.has(id)),
			];
			for (const { id } of lost) enqueue(state, id);
		},
		summaryTurned(state, { payload }: PayloadAction<boolean>) {
			state.summaryOn = payload;
			state.summaryQueued = true;
		},
		deviceAccepted(state, { payload: { summaryOn, pushInterests } }: PayloadAction<Device>) {
			state.summaryQueued = summaryOn !== state.summaryOn;
			state.pushInterests = pushInterests;
		},
		permissionLearned(state, { payload }: PayloadAction<AlarmsState["permission"]>) {
			state.permission = payload ?? state.permission;
		},
		messageShown(state, { payload }: PayloadAction<Message>) {
			state.shownMessages = [...state.shownMessages, payload.id].slice(-REMEMBERED_MESSAGES);
			if (payload.kind !== "alarm" || state.queued[payload.alarmId]) return;
			// Noted now, or an alarm that the server has forgotten by the next list would be sent as armed, and fire again.
			const alarm = state.items.find(({ id }) => id === payload.alarmId);
			if (alarm && isSameCondition(alarm, payload))
				Object.assign(alarm, { enabled: false, state: "triggered", triggeredAt: payload.triggeredAt });
		},
	},
	extraReducers: (builder) =>
		builder.addCase(backupMerged, (state, { payload: { added, removed } }) => {
			for (const { id } of removed.alarms) remove(state, id);
			for (const alarm of added.alarms) put(state, alarm);
		}),
});

export const {
	alarmSaved,
	alarmRestored,
	limitNoted,
	limitAppliedTo,
	alarmTurned,
	alarmDeleted,
	limitApplied,
	editAccepted,
	serverListed,
	summaryTurned,
	deviceAccepted,
	permissionLearned,
	messageShown,
} = alarmsSlice.actions;
