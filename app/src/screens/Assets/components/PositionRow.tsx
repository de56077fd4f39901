import type { Holding } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { listRow, makeStyles } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { Icon } from "@/ui/text/Icon";
import { PositionFigures } from "./PositionFigures";

interface Props {
	code: string;
	lots: readonly Holding[];
	open: boolean;
	onToggle: (code: string) => void;
}

/** An instrument with several lots. A tap shows or hides them. */
export const PositionRow = ({ code, lots, open, onToggle }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	return (
		<Touchable aria-expanded={open} testID={`position-${code}`} onPress={() => onToggle(code)} style={styles.row}>
			<Mark code={code} />
			<PositionFigures code={code} lots={lots}>
				<View style={styles.count}>
					<AppText size="caption" bold tone="accent">
						{t("assets.lots", { lots: lots.length })}
					</AppText>
					<Icon name={open ? "chevron-up" : "chevron-down"} size={14} tone="accent" />
				</View>
			</PositionFigures>
		</Touchable>
	);
};

const useStyles = makeStyles((theme) => ({
	row: { ...listRow(theme), gap: 10, padding: 12 },
	count: { flexDirection: "row", alignItems: "center", gap: 4 },
}));
