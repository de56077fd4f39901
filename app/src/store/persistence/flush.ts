import { FLUSH } from "redux-persist";
import type { Thunk } from "@/store/types";

/** Waits until every change so far has been written. */
export const flushStorage = (): Thunk<Promise<void>> => async (dispatch) => {
	const writes: unknown[] = [];
	dispatch({ type: FLUSH, result: (write: unknown) => writes.push(write) });
	await Promise.all(writes);
};
