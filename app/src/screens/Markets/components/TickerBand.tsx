import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { GUTTER, TARGET } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { useReducedMotion } from "@/theme/useReducedMotion";
import { IconButton } from "@/ui/buttons/IconButton";
import { TickerTape } from "./TickerTape";

export const TickerBand = (): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const paused = useAppSelector(({ settings }) => settings.tickerPaused);
	// The animation library is slow to load, so the rows are drawn first.
	const isStarted = useDeferredValue(true, false);
	const still = useReducedMotion();
	return (
		<View style={styles.band}>
			<View aria-hidden style={styles.tape}>
				{isStarted && <TickerTape paused={paused || still} />}
			</View>
			{!still && (
				<IconButton
					icon={paused ? "play" : "pause"}
					label={t(paused ? "markets.play" : "markets.pause")}
					testID="ticker-pause"
					onPress={() => dispatch(settingsChanged({ tickerPaused: !paused }))}
				/>
			)}
		</View>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	band: { height: TARGET, flexDirection: "row", paddingRight: GUTTER, backgroundColor: colors.header },
	tape: { flex: 1 },
}));
