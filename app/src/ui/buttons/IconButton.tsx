import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/theme/colors";
import { Icon, type IconName } from "@/ui/text/Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "onPress" | "once" | "testID" | "disabled"> {
	icon: IconName;
	label: string;
	tone?: Tone;
}

export const IconButton = ({ icon, label, tone, ...rest }: Props): ReactElement => (
	<Touchable aria-label={label} style={styles.button} {...rest}>
		<Icon name={icon} tone={tone} />
	</Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: "center" } });
