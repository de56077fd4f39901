import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { Platform } from "react-native";
import { keepAppForOffline } from "@/modules/platform/serviceWorker";
import { useAppSelector } from "@/store/hooks";
import { FONT_FILES } from "@/theme/fonts";

/** What the first screen shows. The other keys are read meanwhile. */
const FIRST_KEYS = ["snapshot", "settings", "favorites", "device"] as const;

interface Props {
	children: ReactNode;
}

/** Keeps the splash screen up until the store has been read. A slow read is not waited for. */
export const StartupGate = ({ children }: Props): ReactNode => {
	const isRead = useAppSelector((state) =>
		FIRST_KEYS.every((key) => state[key]._persist.rehydrated || state.storage[key] === "slow"),
	);
	const [hasFonts, fontError] = useFonts(FONT_FILES);
	// A browser swaps a font in when it arrives, and a phone doesn't.
	const isReady = isRead && (hasFonts || fontError !== null || Platform.OS === "web");

	useEffect(() => {
		if (!isReady) return;
		hideSplashScreen();
		keepAppForOffline();
	}, [isReady]);

	return isReady ? children : null;
};
