import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../theme/colors";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { Tap, type TapProps } from "./Tap";

interface Props extends Pick<TapProps, "onPress" | "testID" | "disabled" | "style"> {
	title: string;
	icon?: IconName;
	tone?: Tone;
}

/** A lesser action, as coloured text. */
export const LinkButton = ({ title, icon, tone = "accent", style, ...rest }: Props): ReactElement => (
	<Tap style={[styles.button, style]} {...rest}>
		{icon && <Icon name={icon} size={17} tone={tone} />}
		<Label size="small" tone={tone} bold style={styles.title}>
			{title}
		</Label>
	</Tap>
);

const styles = StyleSheet.create({
	button: { flexDirection: "row", alignItems: "center", justifyContent: "flex-start", gap: 6, flexShrink: 1 },
	title: { flexShrink: 1 },
});
