import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { AgeAnnouncement } from "./components/AgeAnnouncement";
import { useLaterParts } from "./modules/later";
import { opensOnMarkets } from "./routes/opensOnMarkets";
import { OpeningView } from "./screens/Markets/OpeningView";
import { themed, useLook } from "./theme/theme";

/** The app's column, with the opening view in it until the screens have loaded. */
export const Shell = (): ReactElement => {
	const styles = useStyles();
	const { dark } = useLook();

	const later = useLaterParts();
	const opening = opensOnMarkets() && <OpeningView />;

	useEffect(() => hideSplashScreen(), []);

	return (
		<View style={styles.window}>
			<StatusBar style={dark ? "light" : "dark"} />
			<View role="main" style={styles.column}>
				{later ? <later.Routes meanwhile={opening} /> : opening}
				<AgeAnnouncement />
			</View>
		</View>
	);
};

const useStyles = themed(({ colors, width }) => ({
	window: { flex: 1, alignItems: "center", backgroundColor: colors.header },
	column: { flex: 1, width, backgroundColor: colors.page },
}));
