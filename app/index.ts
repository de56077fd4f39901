import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { defineBackgroundTask } from "@/modules/platform/backgroundTask";
import { App } from "@/routes/App";
import { store } from "@/store";
import { collectInBackground } from "@/store/alarms/collectInBackground";

// The splash screen stays until the saved prices can take its place.
void preventAutoHideAsync();
defineBackgroundTask(() => collectInBackground(store));
registerRootComponent(App);
