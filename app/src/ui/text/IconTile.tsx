import type { ReactElement } from "react";
import { View } from "react-native";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";

interface Props {
	icon: IconName;
	size: number;
}

export const IconTile = ({ icon, size }: Props): ReactElement => (
	<View
		style={{
			width: size,
			height: size,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: RADII.tile,
			backgroundColor: useTheme().colors.accentTint,
		}}
	>
		<Icon name={icon} size={18} tone="accentIcon" />
	</View>
);
