import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "./src/App";
import { atOnce } from "./src/modules/atOnce";
import { defineBackgroundTask } from "./src/screens/Alarms/modules/backgroundTask";

// The splash screen stays until the saved prices can take its place.
void preventAutoHideAsync();
defineBackgroundTask();
atOnce(() => registerRootComponent(App));
