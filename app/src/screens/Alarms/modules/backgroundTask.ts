import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { store } from "../../../store";
import { selectCanSync } from "./deviceCall";
import { collectMessages, showMessages } from "./messages";

const TASK = "collect-messages";
/** In minutes. It is the least that Android allows, and iOS takes it as a hint. */
const MINIMUM_INTERVAL = 15;

const whenStoreIsRead = (): Promise<void> =>
	new Promise((resolve) => {
		const check = (): void => {
			const { device, alarms, settings } = store.getState();
			if (![device, alarms, settings].every(({ _persist }) => _persist.rehydrated)) return;
			unsubscribe();
			resolve();
		};
		const unsubscribe = store.subscribe(check);
		check();
	});

/** Collects messages, and no prices. It must be defined at start-up, since the system may run it with no screen mounted. */
export const defineBackgroundTask = (): void =>
	defineTask(TASK, async () => {
		await whenStoreIsRead();
		const stop = store.dispatch(showMessages());
		const isCollected = selectCanSync(store.getState()) && (await store.dispatch(collectMessages()));
		stop();
		return isCollected ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
	});

export const setBackgroundTask = async (wanted: boolean): Promise<void> => {
	if (wanted === (await isTaskRegisteredAsync(TASK))) return;
	await (wanted ? registerTaskAsync(TASK, { minimumInterval: MINIMUM_INTERVAL }) : unregisterTaskAsync(TASK));
};
