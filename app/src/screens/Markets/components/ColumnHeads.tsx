import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { GUTTER } from "@/theme/metrics";
import { makeStyles, useTheme } from "@/theme/theme";
import { Caption } from "@/ui/text/Caption";
import { priceColumnWidth, ROW_PADDING, stacksPrices, STAR_ROOM } from "../modules/rowLayout";

/** Absent where the rows are stacked, and name their own prices. */
export const ColumnHeads = (): ReactElement | null => {
	const styles = useStyles();
	const { t } = useI18n();
	if (stacksPrices(useTheme())) return null;
	return (
		<View aria-hidden style={styles.heads} testID="column-heads">
			<Caption size="caption" style={styles.name}>
				{t("markets.name")}
			</Caption>
			{(["buy", "sell"] as const).map((side) => (
				<Caption key={side} size="caption" align="right" style={styles.column}>
					{t(`side.${side}`)}
				</Caption>
			))}
		</View>
	);
};

const useStyles = makeStyles((theme) => ({
	heads: {
		flexDirection: "row",

		paddingLeft: GUTTER + ROW_PADDING,
		paddingRight: GUTTER + STAR_ROOM,
		paddingTop: 2,
		backgroundColor: theme.colors.page,
	},
	name: { flex: 1 },
	column: { width: priceColumnWidth(theme) },
}));
