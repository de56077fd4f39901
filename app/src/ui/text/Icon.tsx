import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/theme/colors";
import { useTheme } from "@/theme/theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface Props {
	name: IconName;
	size?: number;
	tone?: Tone;
}

/** The box holds its place while the icons' font loads. */
export const Icon = ({ name, size = 20, tone = "secondary" }: Props): ReactElement => {
	const { colors } = useTheme();
	return (
		<View aria-hidden style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}>
			<Ionicons name={name} size={size} color={colors[tone]} />
		</View>
	);
};
