import { type ReactElement, useEffect, useState } from "react";
import { Animated, Platform, StyleSheet } from "react-native";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

const DURATION = 700;

interface Props {
	rose: boolean;
}

/** A tint that fades once, when it is mounted. */
export const PriceFlash = ({ rose }: Props): ReactElement | null => {
	const { colors } = useTheme();
	const [opacity] = useState(() => new Animated.Value(0.22));
	const [faded, setFaded] = useState(false);

	useEffect(() => {
		const fade = Animated.timing(opacity, { toValue: 0, duration: DURATION, useNativeDriver: Platform.OS !== "web" });
		fade.start(({ finished }) => setFaded(finished));
		return () => fade.stop();
	}, [opacity]);

	if (faded) return null;
	return (
		<Animated.View
			testID="price-flash"
			style={[
				StyleSheet.absoluteFill,
				styles.flash,
				{ opacity, backgroundColor: rose ? colors.rising : colors.falling },
			]}
		/>
	);
};

const styles = StyleSheet.create({ flash: { borderRadius: RADII.row, pointerEvents: "none" } });
