import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { GUTTER, INSET, RADII } from "@/theme/metrics";
import { makeStyles, surface } from "@/theme/theme";

export const Card = ({ style, ...rest }: ViewProps): ReactElement => (
	<View style={[useStyles().card, style]} {...rest} />
);

const useStyles = makeStyles((theme) => ({
	card: { ...surface(theme, RADII.card), marginHorizontal: GUTTER, marginVertical: 5, padding: INSET, gap: 8 },
}));
