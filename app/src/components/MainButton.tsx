import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "../theme/metrics";
import { useLook } from "../theme/theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { Tap, type TapProps } from "./Tap";

interface Props extends Pick<TapProps, "onPress" | "testID" | "disabled" | "style"> {
	title: string;
	icon?: IconName;
}

export const MainButton = ({ title, icon, style, ...rest }: Props): ReactElement => {
	const { colors } = useLook();
	return (
		<Tap style={[styles.button, style]} {...rest}>
			<LinearGradient
				colors={[colors.accentFillEnd, colors.accentFill]}
				end={{ x: 1, y: 1 }}
				style={StyleSheet.absoluteFill}
			/>
			{icon && <Icon name={icon} tone="onFill" />}
			<Label tone="onFill" bold align="center" style={styles.title}>
				{title}
			</Label>
		</Tap>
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
