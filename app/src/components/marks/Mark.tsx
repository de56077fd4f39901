import type { ReactElement } from "react";
import { View } from "react-native";
import { useLaterParts } from "../../modules/later";
import { RADII } from "../../theme/metrics";
import { useLook } from "../../theme/theme";

interface Props {
	code: string;
	size?: number;
}

/** An instrument's flag, logo or gold mark. */
export const Mark = ({ code, size = 32 }: Props): ReactElement => {
	const { colors } = useLook();
	const later = useLaterParts();
	const tile = {
		width: size,
		height: size,
		borderRadius: (RADII.tile * size) / 32,
		backgroundColor: colors.well,
		boxShadow: `0 0 0 1px ${colors.hairline}`,
	};
	return (
		<View aria-hidden style={[tile, { overflow: "hidden" }]}>
			{later && <later.Artwork code={code} size={size} />}
		</View>
	);
};
