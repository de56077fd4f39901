import { categoryOf } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { COIN_LOGOS } from "./coinLogos";
import { Drawing } from "./Drawing";
import { flagOf } from "./flags";
import { metalMarkOf } from "./metalMarks";

interface Props {
	code: string;
	size?: number;
}

const drawingOf = (code: string): string =>
	(categoryOf(code) === "currency" ? flagOf(code) : COIN_LOGOS[code]) ?? metalMarkOf(code);

/** An instrument's flag, logo or gold mark. */
export const Mark = ({ code, size = 32 }: Props): ReactElement => {
	const { colors } = useTheme();
	const tile = {
		width: size,
		height: size,
		borderRadius: (RADII.tile * size) / 32,
		backgroundColor: colors.well,
		boxShadow: `0 0 0 1px ${colors.hairline}`,
	};
	return (
		<View aria-hidden style={[tile, { overflow: "hidden" }]}>
			<Drawing svg={drawingOf(code)} size={size} />
		</View>
	);
};
