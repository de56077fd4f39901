import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { AgeAnnouncement } from "@/components/notices/AgeAnnouncement";
import { makeStyles, useTheme } from "@/theme/theme";
import { CrashScreen } from "./CrashScreen";
import { Routes } from "./Routes";

/** The app's column, which is centred in a wide window. */
export const AppColumn = (): ReactElement => {
	const styles = useStyles();
	const { dark } = useTheme();
	const [hasCrashed, setCrashed] = useState(false);
	return (
		<View style={styles.window}>
			<StatusBar style={dark ? "light" : "dark"} />
			<View role="main" style={styles.column}>
				<ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setCrashed(true)}>
					{/* The link that opened the app may be what crashed it. */}
					<Routes ignoreFirstLink={hasCrashed} />
					<AgeAnnouncement />
				</ErrorBoundary>
			</View>
		</View>
	);
};

const useStyles = makeStyles(({ colors, width }) => ({
	window: { flex: 1, alignItems: "center", backgroundColor: colors.header },
	column: { flex: 1, width, backgroundColor: colors.page },
}));
