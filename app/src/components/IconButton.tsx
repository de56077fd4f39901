import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../theme/colors";
import { Icon, type IconName } from "./Icon";
import { Tap, type TapProps } from "./Tap";

interface Props extends Pick<TapProps, "onPress" | "testID" | "disabled"> {
	icon: IconName;
	label: string;
	tone?: Tone;
}

export const IconButton = ({ icon, label, tone, ...rest }: Props): ReactElement => (
	<Tap aria-label={label} style={styles.button} {...rest}>
		<Icon name={icon} tone={tone} />
	</Tap>
);

const styles = StyleSheet.create({ button: { alignItems: "center" } });
