import { type Message, messageSchema } from "@lira/core";
import { openSettings } from "expo-linking";
import {
	addNotificationResponseReceivedListener,
	AndroidImportance,
	clearLastNotificationResponse,
	getLastNotificationResponse,
	getPermissionsAsync,
	type NotificationResponse,
	requestPermissionsAsync,
	scheduleNotificationAsync,
	setNotificationChannelAsync,
	setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "messages";

export type Permission = "granted" | "denied";

export interface Notice {
	title: string;
	body: string;
}

/** Android lists the channel under this name, and version 13 asks for permission only once a channel exists. */
export const prepareSystemNotifications = async (channelName: string): Promise<void> => {
	setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	if (Platform.OS === "android")
		await setNotificationChannelAsync(CHANNEL, { name: channelName, importance: AndroidImportance.HIGH });
};

export const askSystemPermission = async (): Promise<Permission> =>
	(await requestPermissionsAsync()).granted ? "granted" : "denied";

/** Without asking. Null before the user has been asked. */
export const readSystemPermission = async (): Promise<Permission | null> => {
	const { granted, status } = await getPermissionsAsync();
	return granted ? "granted" : status === "denied" ? "denied" : null;
};

export const showSystemNotification = async (message: Message, notice: Notice): Promise<void> => {
	await scheduleNotificationAsync({
		identifier: message.id,
		content: { ...notice, data: message, sound: true },
		trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
	});
};

/** Hands over the message of each notification that is tapped, and of one that started the app. Returns what stops it. */
export const onNotificationTap = (handler: (message: Message) => void): (() => void) => {
	const take = (response: NotificationResponse | null): void => {
		const message = messageSchema.safeParse(response?.notification.request.content.data).data;
		if (!message) return;
		clearLastNotificationResponse();
		handler(message);
	};
	const subscription = addNotificationResponseReceivedListener(take);
	take(getLastNotificationResponse());
	return () => subscription.remove();
};

/** Null where there are no system settings to open. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
