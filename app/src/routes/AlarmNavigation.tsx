import { useNavigation } from "@react-navigation/native";
import { addListener } from "@reduxjs/toolkit";
import { useEffect } from "react";
import { onNotificationTap } from "@/modules/platform/systemNotifications";
import { messageArrived } from "@/store/alarms/inboxSlice";
import { limitRefused } from "@/store/alarms/sync";
import { useAppDispatch } from "@/store/hooks";

/** Opens what a tapped notification is about, and the Paywall when the server refuses an alarm. It shows nothing. */
export const AlarmNavigation = (): null => {
	const dispatch = useAppDispatch();
	const navigation = useNavigation();

	useEffect(() => {
		const effect = (): void => navigation.navigate("alarms", { screen: "Paywall", initial: false });
		return dispatch(addListener({ actionCreator: limitRefused, effect }));
	}, [dispatch, navigation]);

	useEffect(
		() =>
			onNotificationTap((message) => {
				dispatch(messageArrived(message));
				if (message.kind === "summary") navigation.navigate("markets", { screen: "Markets", pop: true });
				else navigation.navigate("alarms", { screen: "Alarms", params: { id: message.alarmId }, pop: true });
			}),
		[dispatch, navigation],
	);

	return null;
};
