import * as z from "zod/mini";
import { type Message, messageSchema } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { StoredFormat } from "../persistence/storedFormat";

const MAX_CARDS = 200;

/** The messages on screen, newest first. */
const schema = z.object({ messages: z.array(messageSchema) });
type InboxState = z.infer<typeof schema>;

export const inboxFormat: StoredFormat<InboxState> = { key: "inbox", schema, migrations: [] };

const initialState: InboxState = { messages: [] };

export const inboxSlice = createSlice({
	name: "inbox",
	initialState,
	reducers: {
		// A new summary takes the place of an older one.
		messageArrived: ({ messages }, { payload }: PayloadAction<Message>) => ({
			messages: [
				payload,
				...messages.filter(({ id, kind }) => id !== payload.id && (kind === "alarm" || payload.kind === "alarm")),
			].slice(0, MAX_CARDS),
		}),
		inboxCleared: () => initialState,
		messageDismissed: ({ messages }, { payload }: PayloadAction<string>) => ({
			messages: messages.filter(({ id }) => id !== payload),
		}),
	},
});

export const { messageArrived, messageDismissed, inboxCleared } = inboxSlice.actions;
