import type { ReactElement, Ref } from "react";
import {
	Platform,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type View,
	type ViewStyle,
} from "react-native";
import { PRESSED_OPACITY, TARGET } from "@/theme/metrics";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	ref?: Ref<View>;
	style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ style, disabled, role = "button", ...rest }: TouchableProps): ReactElement => (
	<Pressable
		// iOS has no trait for a tab, and VoiceOver would not name it as a control.
		role={role === "tab" && Platform.OS === "ios" ? "button" : role}
		disabled={disabled}
		style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.off]}
		{...rest}
	/>
);

const styles = StyleSheet.create({
	target: { minWidth: TARGET, minHeight: TARGET, justifyContent: "center" },
	pressed: { opacity: PRESSED_OPACITY },
	off: { opacity: 0.4 },
});
