import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { AppText } from "@/ui/text/AppText";
import { Icon, type IconName } from "@/ui/text/Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "onPress" | "testID" | "disabled" | "style"> {
	title: string;
	icon?: IconName;
}

export const MainButton = ({ title, icon, style, ...rest }: Props): ReactElement => {
	const { colors } = useTheme();
	return (
		<Touchable once style={[styles.button, style]} {...rest}>
			<LinearGradient
				colors={[colors.accentFillEnd, colors.accentFill]}
				end={{ x: 1, y: 1 }}
				style={StyleSheet.absoluteFill}
			/>
			{icon && <Icon name={icon} tone="onFill" />}
			<AppText tone="onFill" bold align="center" style={styles.title}>
				{title}
			</AppText>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	button: {
		minHeight: 50,
		borderRadius: RADII.notice,
		overflow: "hidden",
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: 20,
		paddingVertical: 6,
	},
	title: { flexShrink: 1 },
});
