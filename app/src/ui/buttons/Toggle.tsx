import type { ReactElement } from "react";
import { View } from "react-native";
import { RADII } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { Touchable } from "./Touchable";

interface Props {
	label: string;
	on: boolean;
	onChange: (on: boolean) => void;
	testID: string;
}

/** A switch with a full-size target. React Native's own is 20 high on the web. */
export const Toggle = ({ label, on, onChange, testID }: Props): ReactElement => {
	const styles = useStyles();
	return (
		<Touchable role="switch" aria-checked={on} aria-label={label} testID={testID} onPress={() => onChange(!on)}>
			<View style={[styles.track, on && styles.on]}>
				<View style={styles.thumb} />
			</View>
		</Touchable>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	track: { width: 48, padding: 3, borderRadius: RADII.round, backgroundColor: colors.inactive },
	on: { alignItems: "flex-end", backgroundColor: colors.accentFill },
	thumb: { width: 22, height: 22, borderRadius: RADII.round, backgroundColor: colors.thumb },
}));
