import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { store } from "../../../store";
import { whenRead } from "../../../store/whenRead";
import { selectCanSync } from "./deviceCall";
import { collectMessages, showMessages } from "./messages";

const TASK = "collect-messages";
/** In minutes. It is the least that Android allows, and iOS takes it as a hint. */
const MINIMUM_INTERVAL = 15;

/** Collects messages, and no prices. It must be defined at start-up, since the system may run it with no screen mounted. */
export const defineBackgroundTask = (): void =>
	defineTask(TASK, async () => {
		await whenRead(store, ["device", "alarms", "settings"], { orSlow: false });
		const stop = store.dispatch(showMessages());
		const isCollected = selectCanSync(store.getState()) && (await store.dispatch(collectMessages()));
		stop();
		return isCollected ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
	});

export const setBackgroundTask = async (wanted: boolean): Promise<void> => {
	if (wanted === (await isTaskRegisteredAsync(TASK))) return;
	await (wanted ? registerTaskAsync(TASK, { minimumInterval: MINIMUM_INTERVAL }) : unregisterTaskAsync(TASK));
};
