import { type ReactElement, type Ref, useId } from "react";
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
import { acceptTap } from "./tapGuard";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	ref?: Ref<View>;
	style?: StyleProp<ViewStyle>;
	/** It adds or removes something, so a double tap does that once. */
	once?: boolean;
	/** Neighbours that may be tapped in quick turns, such as keys. */
	tapGroup?: string;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({
	style,
	disabled,
	role = "button",
	once,
	tapGroup,
	onPress,
	...rest
}: TouchableProps): ReactElement => {
	// A list reuses a row for another item, which then has another testID.
	const control = `${useId()} ${rest.testID}`;
	return (
		<Pressable
			// iOS has no trait for a tab, and VoiceOver would not name it as a control.
			role={role === "tab" && Platform.OS === "ios" ? "button" : role}
			disabled={disabled}
			onPress={(event) => acceptTap(event?.nativeEvent ?? {}, once ? null : (tapGroup ?? control)) && onPress?.(event)}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.off]}
			{...rest}
		/>
	);
};

const styles = StyleSheet.create({
	target: { minWidth: TARGET, minHeight: TARGET, justifyContent: "center" },
	pressed: { opacity: PRESSED_OPACITY },
	off: { opacity: 0.4 },
});
