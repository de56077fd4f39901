import { selectAlarmLimit } from "@/store/entitlement/selectors";
import type { AppState } from "@/store/rootReducer";

export const selectEnabledCount = ({ alarms }: AppState): number =>
	alarms.items.filter(({ enabled }) => enabled).length;

export const selectExpectsMessages = (state: AppState): boolean =>
	state.alarms.summaryOn || selectEnabledCount(state) > 0;

export const selectCanEnableAlarm = (state: AppState): boolean => selectEnabledCount(state) < selectAlarmLimit(state);
