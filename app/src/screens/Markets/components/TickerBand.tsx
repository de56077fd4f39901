import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { GUTTER, TARGET } from "../../../theme/metrics";
import { themed } from "../../../theme/theme";
import { useReducedMotion } from "../../../theme/useReducedMotion";
import { settingsChanged } from "../../Settings/modules/settingsSlice";
import { TickerTape } from "./TickerTape";

export const TickerBand = (): ReactElement => {
	const styles = useStyles();
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const paused = useAppSelector(({ settings }) => settings.tickerPaused);
	const still = useReducedMotion();
	return (
		<View style={styles.band}>
			<View aria-hidden style={styles.tape}>
				<TickerTape paused={paused || still} />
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

const useStyles = themed(({ colors }) => ({
	band: { height: TARGET, flexDirection: "row", paddingRight: GUTTER, backgroundColor: colors.header },
	tape: { flex: 1 },
}));
