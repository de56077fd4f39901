import { REHYDRATE } from "redux-persist";
import type { Thunk } from "@/store/types";
import type { StoredKey } from "./keys";

/** Tries again whichever failed: the write, or the read. */
export const retryStorage =
	(key: StoredKey): Thunk<Promise<void>> =>
	async (dispatch, getState, vaults) => {
		const vault = vaults.get(key);
		if (getState().storage[key] !== "unsaved") {
			const payload = await vault?.read();
			if (payload) return void dispatch({ type: REHYDRATE, key, payload });
		}
		await vault?.write();
	};

/** If the bytes can't be copied, the key stays locked and its notice stays up. */
export const startAfresh =
	(key: StoredKey): Thunk<Promise<void>> =>
	async (_dispatch, _getState, vaults) =>
		vaults
			.get(key)
			?.startAfresh()
			.catch(() => undefined);
