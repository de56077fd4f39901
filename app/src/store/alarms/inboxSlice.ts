import type { Message } from "@lira/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The messages on screen, newest first. */
const initialState: { messages: Message[] } = { messages: [] };

export const inboxSlice = createSlice({
	name: "inbox",
	initialState,
	reducers: {
		// A new summary takes the place of an older one.
		messageArrived: ({ messages }, { payload }: PayloadAction<Message>) => ({
			messages: [
				payload,
				...messages.filter(({ id, kind }) => id !== payload.id && (kind === "alarm" || payload.kind === "alarm")),
			],
		}),
		messageDismissed: ({ messages }, { payload }: PayloadAction<string>) => ({
			messages: messages.filter(({ id }) => id !== payload),
		}),
	},
});

export const { messageArrived, messageDismissed } = inboxSlice.actions;
