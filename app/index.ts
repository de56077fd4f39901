import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "./src/App";

// The splash screen stays until the saved prices can take its place.
void preventAutoHideAsync();
registerRootComponent(App);
