import { useNavigation } from "@react-navigation/native";
import type { AppState } from "../../../store/createStore";
import { useAppSelector } from "../../../store/hooks";
import { selectAlarmLimit } from "../../Paywall/modules/entitlementSlice";
import { selectEnabledCount } from "./alarmsSlice";

export const selectCanEnableAlarm = (state: AppState): boolean => selectEnabledCount(state) < selectAlarmLimit(state);

/** Opens the editor over the Alarms list, or the Paywall at the limit. */
export const useNewAlarm = (): ((code?: string) => void) => {
	const navigation = useNavigation();
	const canEnable = useAppSelector(selectCanEnableAlarm);
	return (code) =>
		canEnable
			? navigation.navigate("alarms", { screen: "AlarmEditor", params: { code }, initial: false })
			: navigation.navigate("Paywall");
};
