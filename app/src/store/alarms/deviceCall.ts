import type * as z from "zod/mini";
import { type Call, callServer } from "@/modules/api/callServer";
import type { AppState } from "@/store/rootReducer";
import type { Thunk } from "@/store/types";
import { selectIsUsable } from "../persistence/selectors";

/** With an installId or a list that isn't the stored one, a sync would scatter alarms or undo deletions. */
export const selectCanSync = (state: AppState): boolean =>
	(["device", "alarms"] as const).every((key) => selectIsUsable(state, key));

interface Answer<Body> {
	/** 0 if no reply came. */
	status: number;
	/** Only from a 200 whose body is what was asked for, so that a Wi-Fi login page is no answer. */
	body?: Body;
	etag?: string;
}

export const deviceCall =
	<Body>(path: string, call?: Call, schema?: z.ZodMiniType<Body>): Thunk<Promise<Answer<Body>>> =>
	async (_dispatch, getState) => {
		const reply = await callServer(getState().device.installId, path, call);
		if (typeof reply === "string") return { status: 0 };
		return {
			status: reply.status,
			etag: reply.headers.etag,
			body: reply.status === 200 ? schema?.safeParse(reply.data).data : undefined,
		};
	};
