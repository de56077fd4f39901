import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import type { IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { Label } from "../../../components/Label";
import { RADII } from "../../../theme/metrics";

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
			<Label role="heading" bold style={styles.title}>
				{title}
			</Label>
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
