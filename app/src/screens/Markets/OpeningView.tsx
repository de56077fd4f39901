import { type ReactElement, useDeferredValue } from "react";
import { useWindowDimensions, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { AgeBanner } from "../../components/AgeBanner";
import { StatusLine } from "../../components/StatusLine";
import { useAppSelector } from "../../store/hooks";
import { HEADER_HEIGHT, TARGET } from "../../theme/metrics";
import { themed, useLook } from "../../theme/theme";
import { ColumnHeads } from "./components/ColumnHeads";
import { PriceRow } from "./components/PriceRow";
import { codesOnChip, selectOpeningChip } from "./modules/chips";
import { selectFavorites } from "./modules/favorites";

/** These are drawn at once, and the rest of the screenful a frame later. */
const FIRST_ROWS = 3;
const LEAST_ROW_HEIGHT = 66;
const ABOVE_AND_BELOW = HEADER_HEIGHT + 6 * TARGET;

const ignore = (): void => undefined;

/** The saved prices and their age, where Markets will have them, for the moment that the rest of the app takes to load. */
export const OpeningView = (): ReactElement | null => {
	const styles = useStyles();
	const { cramped } = useLook();
	const { height } = useWindowDimensions();
	const rows = useDeferredValue(
		Math.max(FIRST_ROWS, Math.floor((height - ABOVE_AND_BELOW) / LEAST_ROW_HEIGHT)),
		FIRST_ROWS,
	);
	const chip = useAppSelector(selectOpeningChip);
	const favorites = useAppSelector(selectFavorites);
	if (useAppSelector(({ snapshot }) => snapshot.saved === null)) return null;

	return (
		<View style={styles.view}>
			<View
				style={[
					styles.header,
					{ height: (initialWindowMetrics?.insets.top ?? 0) + HEADER_HEIGHT + (cramped ? 0 : TARGET) },
				]}
			/>
			<StatusLine>
				<View style={styles.control} />
			</StatusLine>
			<View style={styles.control} />
			<AgeBanner />
			<ColumnHeads />
			{codesOnChip(chip, favorites)
				.slice(0, rows)
				.map((code) => (
					<PriceRow key={code} code={code} onOpen={ignore} />
				))}
		</View>
	);
};

const useStyles = themed(({ colors }) => ({
	view: { flex: 1, overflow: "hidden", pointerEvents: "none" },
	header: { backgroundColor: colors.header },
	control: { width: TARGET, height: TARGET },
}));
