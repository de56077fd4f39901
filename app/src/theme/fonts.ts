import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { FontDisplay, loadAsync } from "expo-font";

/** If they can't be loaded, text shows in the system's font. */
export const loadFonts = (): Promise<void> =>
	loadAsync({
		...Ionicons.font,
		NunitoSans_400Regular: { uri: NunitoSans_400Regular, display: FontDisplay.SWAP },
		NunitoSans_700Bold: { uri: NunitoSans_700Bold, display: FontDisplay.SWAP },
	}).catch(() => undefined);
