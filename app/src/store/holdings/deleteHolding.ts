import type { Holding } from "@lira/core";
import type { Thunk } from "../types";
import { withUndo } from "../undo/undo";
import { holdingDeleted, holdingRestored } from "./holdingsSlice";
import { selectHoldings } from "./selectors";

export const deleteHolding =
	(holding: Holding, text: string): Thunk =>
	(dispatch, getState) => {
		const at = selectHoldings(getState()).findIndex(({ id }) => id === holding.id);
		if (at >= 0) dispatch(withUndo(text, holdingDeleted(holding.id), holdingRestored({ holding, at })));
	};
