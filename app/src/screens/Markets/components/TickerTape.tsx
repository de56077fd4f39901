import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useTheme } from "@/theme/theme";
import { TickerItem } from "./TickerItem";

const CODES = ["USD", "EUR", "GRA", "GBP", "CEYREK", "ONS", "GUMUS", "XU100", "BTC", "ETH"];
const LAP = "45s";
// Two copies pass, so half the tape's length brings it back to where it looks the same.
const SLIDE = { from: { transform: [{ translateX: "0%" }] }, to: { transform: [{ translateX: "-50%" }] } } as const;

interface Props {
	paused: boolean;
}

/** The animation runs on the UI thread, or the browser's compositor. The rows say the same, so a screen reader skips it. */
export const TickerTape = ({ paused }: Props): ReactElement => {
	const { width } = useTheme();
	const isFocused = useIsFocused();
	return (
		// A ScrollView, so that the tape may be as long as its text.
		<ScrollView
			horizontal
			scrollEnabled={false}
			showsHorizontalScrollIndicator={false}

			contentContainerStyle={styles.content}
		>
			<Animated.View
				testID="ticker"
				style={{
					flexDirection: "row",
					animationName: SLIDE,
					animationDuration: LAP,
					animationTimingFunction: "linear",
					animationIterationCount: "infinite",
					animationPlayState: paused || !isFocused ? "paused" : "running",
				}}
			>
				{["first", "second"].map((copy) => (
					<View key={copy} style={[styles.copy, { minWidth: width }]}>
						{CODES.map((code) => (
							<TickerItem key={code} code={code} />
						))}
					</View>
				))}
			</Animated.View>
		</ScrollView>
	);
};

const styles = StyleSheet.create({ content: { alignItems: "center" }, copy: { flexDirection: "row" } });
