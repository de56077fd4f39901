import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface Props {
	icon: IconName;
	title: string;
}

export const SectionHeader = ({ icon, title }: Props): ReactElement => {
	const styles = useStyles();
	return (
		<View style={styles.header}>
			<IconTile icon={icon} size={32} />
			<AppText role="heading" size="section" bold style={styles.title}>
				{title}
			</AppText>
			<View style={styles.hairline} />
		</View>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		marginHorizontal: GUTTER + 2,
		marginTop: 14,
		marginBottom: 4,
	},
	title: { flexShrink: 1 },
	hairline: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
}));
