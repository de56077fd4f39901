import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import type { Tone } from "@/theme/colors";
import { useTheme } from "@/theme/theme";
import { fittedSize, FONTS, LINE_HEIGHT, TEXT_SIZES, type TextSize } from "@/theme/type";
import { Announcement } from "./Announcement";

export interface AppTextProps extends TextProps {
	ref?: Ref<Text>;
	size?: TextSize;
	tone?: Tone;
	bold?: boolean;
	align?: TextStyle["textAlign"];
	/** The most that the system's text size may enlarge it. */
	maxScale?: number;
	/** Makes it a figure: it shrinks to this width rather than wrap or be cut. */
	fit?: number;
}

const textStyles = new Map<string, TextStyle>();

/** Registered once each, since on the web an inline style is worked out again on every render. */
const textStyleOf = (color: string, bold: boolean, fontSize: number, textAlign: TextStyle["textAlign"]): TextStyle => {
	const key = `${color} ${bold} ${fontSize} ${textAlign}`;
	const look =
		textStyles.get(key) ??
		StyleSheet.create({
			look: {
				color,
				fontFamily: bold ? FONTS.bold : FONTS.regular,
				fontSize,
				lineHeight: Math.round(fontSize * LINE_HEIGHT),
				textAlign,
			},
		}).look;
	textStyles.set(key, look);
	return look;
};

/** All of the app's text. */
export const AppText = ({
	size = "body",
	tone = "text",
	bold = false,
	align,
	maxScale = Infinity,
	fit,
	style,
	children,
	...rest
}: AppTextProps): ReactElement => {
	const { colors, fontScale } = useTheme();
	const full = TEXT_SIZES[size] * Math.min(fontScale, maxScale);
	const fontSize = fit === undefined ? full : fittedSize(String(children), full, fit);
	// A phone has no live regions for text, so there it is announced.
	const isAnnounced = Platform.OS !== "web" && (rest.role === "alert" || rest.role === "status" || "aria-live" in rest);
	return (
		<Text
			allowFontScaling={false}
			style={[textStyleOf(colors[tone], bold, full, align), fontSize < full && { fontSize }, style]}
			{...rest}
		>
			{children}
			{isAnnounced && <Announcement text={String(children)} />}
		</Text>
	);
};
