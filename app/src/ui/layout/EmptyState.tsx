import type { ReactElement } from "react";
import { View } from "react-native";
import { RADII } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { MainButton } from "@/ui/buttons/MainButton";
import { AppText } from "@/ui/text/AppText";
import { Icon, type IconName } from "@/ui/text/Icon";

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
			<AppText size="title" bold align="center">
				{title}
			</AppText>
			{hint && (
				<AppText size="small" tone="secondary" align="center">
					{hint}
				</AppText>
			)}
			{action && <MainButton {...action} style={styles.action} />}
		</View>
	);
};

const useStyles = makeStyles(({ colors }) => ({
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
