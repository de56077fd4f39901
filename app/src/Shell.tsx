import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { FontDisplay, useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { Platform, View } from "react-native";
import { AgeAnnouncement } from "./components/AgeAnnouncement";
import { loadLaterParts, useLaterParts } from "./modules/later";
import { keepAppForOffline } from "./modules/serviceWorker";
import { opensOnMarkets } from "./routes/opensOnMarkets";
import { startPolling } from "./screens/Markets/modules/polling";
import { OpeningView } from "./screens/Markets/OpeningView";
import type { AppState } from "./store/createStore";
import { useAppDispatch, useAppSelector } from "./store/hooks";
import { themed, useLook } from "./theme/theme";

const FONT_FILES = {
	...Ionicons.font,
	NunitoSans_400Regular: { uri: NunitoSans_400Regular, display: FontDisplay.SWAP },
	NunitoSans_700Bold: { uri: NunitoSans_700Bold, display: FontDisplay.SWAP },
};

/** The first screen waits for what it shows to be read, but not for a read that is slow. */
const selectIsRead = (state: AppState): boolean =>
	(["snapshot", "settings", "favorites", "device"] as const).every(
		(key) => state[key]._persist.rehydrated || state.storage[key] !== undefined,
	);

/** Returns what cancels it. */
const afterNextFrame = (work: () => void): (() => void) => {
	let timer: ReturnType<typeof setTimeout> | undefined;
	const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
	return () => {
		cancelAnimationFrame(frame);
		clearTimeout(timer);
	};
};

/** Opens the app once the saved prices are at hand, and only then starts what can wait. */
export const Shell = (): ReactElement => {
	const styles = useStyles();
	const { dark } = useLook();
	const dispatch = useAppDispatch();
	const [fontsLoaded, fontError] = useFonts(FONT_FILES);
	const ready = useAppSelector(selectIsRead) && (Platform.OS === "web" || fontsLoaded || fontError !== null);

	const later = useLaterParts();
	const opening = opensOnMarkets() && <OpeningView />;

	useEffect(() => {
		if (!ready) return undefined;
		hideSplashScreen();
		let stopPolling: (() => void) | undefined;
		const cancel = afterNextFrame(() => {
			stopPolling = dispatch(startPolling());
			void loadLaterParts().then(keepAppForOffline);
		});
		return () => {
			cancel();
			stopPolling?.();
		};
	}, [dispatch, ready]);

	return (
		<View style={styles.window}>
			<StatusBar style={dark ? "light" : "dark"} />
			<View role="main" style={styles.column}>
				{ready && (later ? <later.Routes meanwhile={opening} /> : opening)}
				<AgeAnnouncement />
			</View>
		</View>
	);
};

const useStyles = themed(({ colors, width }) => ({
	window: { flex: 1, alignItems: "center", backgroundColor: colors.header },
	column: { flex: 1, width, backgroundColor: colors.page },
}));
