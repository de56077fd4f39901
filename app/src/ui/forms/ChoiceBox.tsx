import type { ReactElement, ReactNode } from "react";
import { RADII } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { AppText } from "@/ui/text/AppText";
import { Icon } from "@/ui/text/Icon";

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
		<Touchable aria-label={`${label}: ${value}`} style={styles.box} {...rest}>
			{before}
			<AppText bold style={styles.value}>
				{value}
			</AppText>
			<Icon name="chevron-down" size={16} />
		</Touchable>
	);
};

const useStyles = makeStyles(({ colors }) => ({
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
