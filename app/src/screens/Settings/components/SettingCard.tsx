import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/theme/metrics";
import { Card } from "@/ui/layout/Card";
import { AppText } from "@/ui/text/AppText";
import type { IconName } from "@/ui/text/Icon";
import { IconTile } from "@/ui/text/IconTile";

interface Props {
	icon: IconName;
	title: string;
	/** A control on the title's line. */
	beside?: ReactNode;
	children: ReactNode;
}

export const SettingCard = ({ icon, title, beside, children }: Props): ReactElement => (
	<Card style={styles.card}>
		<View style={styles.head}>
			<IconTile icon={icon} size={34} />
			<AppText role="heading" bold style={styles.title}>
				{title}
			</AppText>
			{beside}
		</View>
		{children}
	</Card>
);

const styles = StyleSheet.create({
	card: { borderRadius: RADII.notice, paddingVertical: 12 },
	head: { flexDirection: "row", alignItems: "center", gap: 10 },
	title: { flex: 1 },
});
