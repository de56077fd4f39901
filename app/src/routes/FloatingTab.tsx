import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../components/Icon";
import { Label } from "../components/Label";
import { Tap } from "../components/Tap";
import { useWords } from "../modules/words";
import { GUTTER, RADII } from "../theme/metrics";
import { themed, useLook } from "../theme/theme";
import { CHROME_SCALE } from "../theme/type";
import { type TabName, TABS } from "./params";

const ICONS: Record<TabName, [active: IconName, inactive: IconName]> = {
	markets: ["stats-chart", "stats-chart-outline"],
	converter: ["swap-horizontal", "swap-horizontal-outline"],
	assets: ["wallet", "wallet-outline"],
	alarms: ["notifications", "notifications-outline"],
	more: ["grid", "grid-outline"],
};

interface Props {
	name: TabName;
	active: boolean;
	onPress: () => void;
}

export const FloatingTab = ({ name, active, onPress }: Props): ReactElement => {
	const styles = useStyles();
	const room = (useLook().width - 2 * GUTTER) / TABS.length;
	return (
		<Tap role="tab" aria-selected={active} testID={`tab-${name}`} onPress={onPress} style={styles.tab}>
			<View style={active ? styles.raised : styles.flat}>
				<Icon name={ICONS[name][active ? 0 : 1]} tone={active ? "onFill" : "inactive"} />
			</View>
			<Label size="tab" bold={active} tone={active ? "accent" : "inactive"} maxScale={CHROME_SCALE} fit={room}>
				{useWords().t(`tabs.${name}`)}
			</Label>
			<View style={[styles.dot, active && styles.activeDot]} />
		</Tap>
	);
};

const useStyles = themed(({ colors }) => ({
	tab: { flex: 1, alignItems: "center", justifyContent: "flex-end", paddingTop: 4, paddingBottom: 5 },
	flat: { height: 30, justifyContent: "center" },
	raised: {
		width: 42,
		height: 42,
		marginTop: -14,
		marginBottom: 2,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		backgroundColor: colors.accentFill,
		boxShadow: `0 3px 10px ${colors.glow}`,
	},
	dot: { width: 4, height: 4, marginTop: 1, borderRadius: RADII.round },
	activeDot: { backgroundColor: colors.accentFill },
}));
