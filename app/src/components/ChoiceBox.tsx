import type { ReactElement, ReactNode } from "react";
import { RADII } from "../theme/metrics";
import { themed } from "../theme/theme";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { Tap } from "./Tap";

interface Props {
	label: string;
	value: string;
	before: ReactNode;
	testID: string;
	onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export const ChoiceBox = ({ label, value, before, ...rest }: Props): ReactElement => {
	const styles = useStyles();
	return (
		<Tap aria-label={`${label}: ${value}`} style={styles.box} {...rest}>
			{before}
			<Label bold style={styles.value}>
				{value}
			</Label>
			<Icon name="chevron-down" size={16} />
		</Tap>
	);
};

const useStyles = themed(({ colors }) => ({
	box: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: 50,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 12,
		borderRadius: RADII.row,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.raised,
	},
	value: { flex: 1 },
}));
