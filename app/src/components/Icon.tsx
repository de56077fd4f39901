import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { type LaterParts, useLaterParts } from "../modules/later";
import type { Tone } from "../theme/colors";
import { useLook } from "../theme/theme";

export type IconName = ComponentProps<LaterParts["Glyph"]>["name"];

interface Props {
	name: IconName;
	size?: number;
	tone?: Tone;
}

/** The box holds its place while the icons load. */
export const Icon = ({ name, size = 20, tone = "secondary" }: Props): ReactElement => {
	const later = useLaterParts();
	const { colors } = useLook();
	return (
		<View aria-hidden style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}>
			{later && <later.Glyph name={name} size={size} color={colors[tone]} />}
		</View>
	);
};
