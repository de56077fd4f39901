import { type Message, messageSchema } from "@lira/core";
import * as z from "zod/mini";
import { pushGateway } from "../../../modules/services/pushGateway";
import { prepareSystemNotifications, showSystemNotification } from "../../../modules/services/systemNotifications";
import { buildWords } from "../../../modules/words";
import { flushStorage } from "../../../store/flush";
import type { Thunk } from "../../../store/hooks";
import { selectLanguage } from "../../Settings/modules/settings";
import { messageShown, permissionLearned } from "./alarmsSlice";
import { deviceCall } from "./deviceCall";
import { messageArrived } from "./inboxSlice";
import { wordMessage } from "./wordMessage";

const prepareNotifications = (): Thunk<Promise<void>> => (_dispatch, getState) =>
	prepareSystemNotifications(buildWords(selectLanguage(getState())).t("messages.channel"));

/** Asks the first time that an alarm is saved or the summary is turned on. */
export const askPermission = (): Thunk<Promise<void>> => async (dispatch, getState) => {
	if (getState().alarms.permission !== null) return;
	const permission = await dispatch(prepareNotifications())
		.then(pushGateway.requestPermission)
		.catch(() => null);
	dispatch(permissionLearned(permission));
};

const show =
	(message: Message): Thunk<Promise<void>> =>
	async (dispatch, getState) => {
		if (getState().alarms.shownMessages.includes(message.id)) return;
		dispatch(messageShown(message.id));
		dispatch(messageArrived(message));
		const notice = wordMessage(message, buildWords(selectLanguage(getState())));
		// It is on screen in the app whether or not the system shows it too.
		await dispatch(prepareNotifications())
			.then(() => showSystemNotification(message, notice))
			.catch(() => undefined);
	};

/** Shows each message that the gateway receives, once. Returns what stops it. */
export const showMessages = (): Thunk<() => void> => (dispatch) =>
	pushGateway.onReceive((message) => void dispatch(show(message)));

/** Fetches the waiting messages into the gateway, and acknowledges them. One of a kind that we don't know is left. */
export const collectMessages = (): Thunk<Promise<boolean>> => async (dispatch) => {
	const { body } = await dispatch(deviceCall("/messages", {}, z.array(z.unknown())));
	const messages = body?.flatMap((each) => messageSchema.safeParse(each).data ?? []) ?? [];
	messages.forEach(pushGateway.emit);
	if (messages.length > 0) await dispatch(flushStorage());
	for (const { id } of messages)
		await dispatch(deviceCall(`/messages/${encodeURIComponent(id)}`, { method: "DELETE" }));
	return body !== undefined;
};
