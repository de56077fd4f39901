import type { ReactElement } from "react";
import { View } from "react-native";
import { RADII } from "../theme/metrics";
import { themed } from "../theme/theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { MainButton } from "./MainButton";

interface Props {
	icon: IconName;
	title: string;
	hint?: string;
	action?: { title: string; onPress: () => void; testID?: string };
	testID?: string;
}

export const EmptyState = ({ icon, title, hint, action, testID }: Props): ReactElement => {
	const styles = useStyles();
	return (
		<View style={styles.empty} testID={testID}>
			<View style={styles.circle}>
				<Icon name={icon} size={32} tone="accentIcon" />
			</View>
			<Label size="title" bold align="center">
				{title}
			</Label>
			{hint && (
				<Label size="small" tone="secondary" align="center">
					{hint}
				</Label>
			)}
			{action && <MainButton {...action} style={styles.action} />}
		</View>
	);
};

const useStyles = themed(({ colors }) => ({
	empty: { alignItems: "center", gap: 6, paddingHorizontal: 28, paddingVertical: 48 },
	circle: {
		width: 72,
		height: 72,
		marginBottom: 10,
		borderRadius: RADII.round,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.accentTint,
	},
	action: { marginTop: 18, maxWidth: "100%" },
}));
