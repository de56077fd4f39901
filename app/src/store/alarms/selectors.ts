import { type Alarm, isAlarmMet } from "@lira/core";
import { selectAlarmLimit } from "@/store/entitlement/selectors";
import type { AppState } from "@/store/rootReducer";
import { selectBook } from "../prices/selectors";

export const selectEnabledCount = ({ alarms }: AppState): number =>
	alarms.items.filter(({ enabled }) => enabled).length;

export const selectExpectsMessages = (state: AppState): boolean =>
	state.alarms.summaryOn || selectEnabledCount(state) > 0;

export const selectCanEnableAlarm = (state: AppState): boolean => selectEnabledCount(state) < selectAlarmLimit(state);

export const selectOverLimit = ({ alarms }: AppState): Alarm[] =>
	alarms.items.filter(({ id }) => alarms.overLimit.includes(id));

/** Those of these alarms that the last known price has already reached. */
export const selectAlreadyMet = (state: AppState, alarms: readonly Alarm[]): Alarm[] =>
	alarms.filter((alarm) => {
		const quote = selectBook(state)[alarm.code];
		return quote && isAlarmMet(alarm, quote.sell);
	});
