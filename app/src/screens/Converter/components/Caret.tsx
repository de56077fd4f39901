import type { ReactElement } from "react";
import { View } from "react-native";
import { RADII } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";

export const CARET_ROOM = 6;

/** Marks the figure that the keys go to. */
export const Caret = (): ReactElement => <View style={useStyles().caret} />;

const useStyles = makeStyles(({ colors }) => ({
	caret: { width: 2, height: 24, marginLeft: 2, borderRadius: RADII.round, backgroundColor: colors.accentFill },
}));
