import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/theme/colors";
import { AppText } from "@/ui/text/AppText";
import { Icon, type IconName } from "@/ui/text/Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "onPress" | "once" | "testID" | "disabled" | "style"> {
	title: string;
	icon?: IconName;
	tone?: Tone;
}

/** A lesser action, as coloured text. */
export const LinkButton = ({ title, icon, tone = "accent", style, ...rest }: Props): ReactElement => (
	<Touchable style={[styles.button, style]} {...rest}>
		{icon && <Icon name={icon} size={17} tone={tone} />}
		<AppText size="small" tone={tone} bold style={styles.title}>
			{title}
		</AppText>
	</Touchable>
);

const styles = StyleSheet.create({
	button: { flexDirection: "row", alignItems: "center", justifyContent: "flex-start", gap: 6, flexShrink: 1 },
	title: { flexShrink: 1 },
});
