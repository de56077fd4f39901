import { type ReactElement, type ReactNode, useState } from "react";
import {
	Platform,
	type StyleProp,
	TextInput,
	type TextInputProps,
	type TextStyle,
	View,
	type ViewStyle,
} from "react-native";
import { RADII, TARGET } from "@/theme/metrics";
import { makeStyles, useTheme } from "@/theme/theme";
import { FONTS, LINE_HEIGHT, TEXT_SIZES } from "@/theme/type";

export interface TextBoxProps extends TextInputProps {
	"aria-label": string;
	invalid?: boolean;
	before?: ReactNode;
	after?: ReactNode;
	boxStyle?: StyleProp<ViewStyle>;
}

// The box's border shows the focus, in place of the browser's ring.
const NO_RING = Platform.select({ web: { outlineStyle: "none" } }) as TextStyle | undefined;

/** A text input in its box. */
export const TextBox = ({
	invalid,
	before,
	after,
	boxStyle,
	style,
	onFocus,
	onBlur,
	...rest
}: TextBoxProps): ReactElement => {
	const styles = useStyles();
	const { colors, dark } = useTheme();
	const [focused, setFocused] = useState(false);

	return (
		<View style={[styles.box, boxStyle, focused && styles.focused, invalid && styles.invalid]}>
			{before}

			<TextInput
				allowFontScaling={false}
				autoCorrect={false}
				autoComplete="off"
				aria-invalid={invalid}
				keyboardAppearance={dark ? "dark" : "light"}
				placeholderTextColor={colors.secondary}
				style={[styles.input, NO_RING, style]}
				onFocus={(event) => {
					setFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setFocused(false);
					onBlur?.(event);
				}}
				{...rest}
			/>

			{after}
		</View>
	);
};

const useStyles = makeStyles(({ colors, fontScale }) => ({
	box: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: 12,
		borderRadius: RADII.row,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.raised,
	},
	focused: { borderColor: colors.accentIcon },
	invalid: { borderColor: colors.falling },
	input: {
		flex: 1,
		minWidth: TARGET,
		height: Math.max(TARGET, Math.ceil(TEXT_SIZES.title * fontScale * LINE_HEIGHT)),
		padding: 0,
		color: colors.text,
		fontFamily: FONTS.regular,
		fontSize: TEXT_SIZES.input * fontScale,
	},
}));
