import type { Alarm } from "@lira/core";
import type { Thunk } from "../types";
import { withUndo } from "../undo/undo";
import { alarmDeleted, alarmRestored } from "./alarmsSlice";

export const deleteAlarm =
	(alarm: Alarm, text: string): Thunk =>
	(dispatch, getState) => {
		const at = getState().alarms.items.findIndex(({ id }) => id === alarm.id);
		if (at >= 0) dispatch(withUndo(text, alarmDeleted(alarm.id), alarmRestored({ alarm, at })));
	};
