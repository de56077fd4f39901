import { useNavigation } from "@react-navigation/native";
import { selectCanEnableAlarm } from "@/store/alarms/selectors";
import { useAppSelector } from "@/store/hooks";

/** Opens the editor over the Alarms list, or the Paywall at the limit. */
export const useNewAlarm = (): ((code?: string) => void) => {
	const navigation = useNavigation();
	const canEnable = useAppSelector(selectCanEnableAlarm);
	return (code) =>
		canEnable
			? navigation.navigate("alarms", { screen: "AlarmEditor", params: { code }, initial: false })
			: navigation.navigate("Paywall");
};
