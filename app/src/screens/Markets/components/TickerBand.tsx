import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { GUTTER, TARGET } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { useReducedMotion } from "@/theme/useReducedMotion";
import { Touchable } from "@/ui/buttons/Touchable";
import { Icon } from "@/ui/text/Icon";
import { TickerTape } from "./TickerTape";

const STRIP_HEIGHT = 33;

export const TickerBand = (): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const paused = useAppSelector(({ settings }) => settings.tickerPaused);
	// The animation library is slow to load, so the rows are drawn first.
	const isStarted = useDeferredValue(true, false);
	const still = useReducedMotion();
	const tape = (
		<View aria-hidden style={styles.tape}>
			{isStarted && <TickerTape paused={paused || still} />}
		</View>
	);
	if (still) return <View style={styles.band}>{tape}</View>;

	return (
		<Touchable
			aria-label={t(paused ? "markets.play" : "markets.pause")}
			testID="ticker-pause"
			onPress={() => dispatch(settingsChanged({ tickerPaused: !paused }))}
			style={styles.band}
		>
			{tape}
			<View style={styles.sign}>
				<Icon name={paused ? "play" : "pause"} size={14} />
			</View>
		</Touchable>
	);
};

const useStyles = makeStyles(({ colors, cramped }) => {
	// The whole band is the button. Under the header it shows as a thin strip.
	const hidden = cramped ? 0 : TARGET - STRIP_HEIGHT;
	return {
		band: {
			height: TARGET,
			marginTop: -hidden,
			paddingTop: hidden,
			flexDirection: "row",
			backgroundColor: colors.header,
		},
		tape: { flex: 1, pointerEvents: "none" },
		sign: { width: TARGET, marginRight: GUTTER, alignItems: "center", justifyContent: "center" },
	};
});
