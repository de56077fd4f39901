import { type Message, messageSchema } from "@lira/core";
import * as z from "zod/mini";
import { createI18n } from "@/modules/i18n/useI18n";
import { prepareSystemNotifications, showSystemNotification } from "@/modules/platform/systemNotifications";
import { pushGateway } from "@/modules/services/pushGateway";
import { flushStorage } from "@/store/persistence/flush";
import { selectLanguage } from "@/store/settings/settingsSlice";
import type { Thunk } from "@/store/types";
import { messageShown, permissionLearned } from "./alarmsSlice";
import { describeMessage } from "./describeMessage";
import { deviceCall } from "./deviceCall";
import { messageArrived } from "./inboxSlice";

const prepareNotifications = (): Thunk<Promise<void>> => (_dispatch, getState) =>
	prepareSystemNotifications(createI18n(selectLanguage(getState())).t("messages.channel"));

/** Asks the first time that an alarm is saved or the summary is turned on. */
export const askPermission = (): Thunk<Promise<void>> => async (dispatch, getState) => {
	if (getState().alarms.permission !== null) return;
	const permission = await dispatch(prepareNotifications())
		.then(pushGateway.requestPermission)
		.catch(() => null);
	dispatch(permissionLearned(permission));
};

/** A message may come both by push and from the server's list, and is shown once. */
export const showMessage =
	(message: Message): Thunk<Promise<void>> =>
	async (dispatch, getState) => {
		const { shownMessages, deleted } = getState().alarms;
		if (shownMessages.includes(message.id) || (message.kind === "alarm" && deleted.includes(message.alarmId))) return;
		dispatch(messageShown(message));
		dispatch(messageArrived(message));
		const notice = describeMessage(message, createI18n(selectLanguage(getState())));
		// It is on screen in the app whether or not the system shows it too.
		await dispatch(prepareNotifications())
			.then(() => showSystemNotification(message, notice))
			.catch(() => undefined);
	};

/** Shows the server's messages, and answers whether it took each acknowledgement. One of a kind that we don't know is left. */
export const deliverMessages =
	(waiting: readonly unknown[]): Thunk<Promise<boolean>> =>
	async (dispatch) => {
		const messages = waiting.flatMap((each) => messageSchema.safeParse(each).data ?? []);
		await Promise.all(messages.map((message) => dispatch(showMessage(message))));
		if (messages.length > 0) await dispatch(flushStorage());
		for (const { id } of messages) {
			const { status } = await dispatch(deviceCall(`/messages/${encodeURIComponent(id)}`, { method: "DELETE" }));
			if (status !== 204) return false;
		}
		return true;
	};

export const collectMessages = (): Thunk<Promise<boolean>> => async (dispatch) => {
	const { body } = await dispatch(deviceCall("/messages", {}, z.array(z.unknown())));
	if (body) await dispatch(deliverMessages(body));
	return body !== undefined;
};
