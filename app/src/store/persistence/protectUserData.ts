import { askForPersistentStorage } from "@/modules/platform/persistentStorage";
import { listen } from "../listen";
import type { AppState } from "../rootReducer";
import type { AppDispatch } from "../types";

const hasSomethingToLose = ({ holdings, alarms, favorites, gold }: AppState): boolean =>
	[holdings, alarms, favorites].some(({ items }) => items.length > 0) ||
	gold.lists.some(({ lines }) => lines.length > 0);

/** Asks once, and no earlier than there is a reason to: some browsers put the question to the user. Returns what stops it. */
export const protectUserData = (dispatch: AppDispatch): (() => void) =>
	dispatch(
		listen({
			predicate: (_action, state) => hasSomethingToLose(state),
			effect(_action, { unsubscribe }) {
				unsubscribe();
				askForPersistentStorage();
			},
		}),
	);
