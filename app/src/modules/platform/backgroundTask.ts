import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";

const TASK = "collect-messages";
/** In minutes. It is the least that Android allows, and iOS takes it as a hint. */
const MINIMUM_INTERVAL = 15;

/** Call it at start-up, since the system may run the task with no screen mounted. `run` answers whether it succeeded. */
export const defineBackgroundTask = (run: () => Promise<boolean>): void =>
	defineTask(TASK, async () => ((await run()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));

export const setBackgroundTask = async (wanted: boolean): Promise<void> => {
	if (wanted === (await isTaskRegisteredAsync(TASK))) return;
	await (wanted ? registerTaskAsync(TASK, { minimumInterval: MINIMUM_INTERVAL }) : unregisterTaskAsync(TASK));
};
