import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { FontDisplay } from "expo-font";

export const FONT_FILES = {
	...Ionicons.font,
	NunitoSans_400Regular: { uri: NunitoSans_400Regular, display: FontDisplay.SWAP },
	NunitoSans_700Bold: { uri: NunitoSans_700Bold, display: FontDisplay.SWAP },
};
