import type { AppState } from "../rootReducer";
import type { StoredKey } from "./keys";

/** Whether a slice holds what was stored: its key has been read, and wasn't refused. */
export const selectIsUsable = (state: AppState, key: Exclude<StoredKey, "charts">): boolean =>
	state[key]._persist.rehydrated && [undefined, "unsaved", "damaged"].includes(state.storage[key]);
