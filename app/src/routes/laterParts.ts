import { store } from "../store";
import type { AppStore } from "../store/createStore";
import { whenRead } from "../store/whenRead";

export { default as Glyph } from "@expo/vector-icons/Ionicons";
export { Artwork } from "../components/marks/Artwork";
export { StarButton } from "../components/StarButton";
export { refreshPrices } from "../screens/Markets/modules/refresh";
export { loadFonts } from "../theme/fonts";
export { Routes } from "./Routes";

/** The store, once it holds what the first screen shows. */
export const openStore = async (): Promise<AppStore> => {
	await whenRead(store, ["snapshot", "settings", "favorites", "device"], { orSlow: true });
	return store;
};
