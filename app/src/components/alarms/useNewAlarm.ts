import { useNavigation } from "@react-navigation/native";
import { selectCanEnableAlarm } from "@/store/alarms/selectors";
import { useAppSelector } from "@/store/hooks";

/** Opens the editor over the screen in front, or the Paywall at the limit. */
export const useNewAlarm = (): ((code?: string) => void) => {
	const navigation = useNavigation();
	const canEnable = useAppSelector(selectCanEnableAlarm);
	return (code) => (canEnable ? navigation.navigate("AlarmEditor", { code }) : navigation.navigate("Paywall"));
};
