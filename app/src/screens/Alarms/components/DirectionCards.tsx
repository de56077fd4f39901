import { type Direction, DIRECTIONS } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Field } from "../../../components/Field";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { Tap } from "../../../components/Tap";
import { trendTint, trendTone } from "../../../components/trend";
import { useWords } from "../../../modules/words";
import { RADII } from "../../../theme/metrics";
import { themed, useLook } from "../../../theme/theme";

interface Props {
	direction: Direction;
	onChange: (direction: Direction) => void;
}

export const DirectionCards = ({ direction, onChange }: Props): ReactElement => {
	const styles = useStyles();
	const { colors } = useLook();
	const { t } = useWords();
	return (
		<Field label={t("alarms.direction")}>
			<View role="radiogroup" aria-label={t("alarms.direction")} style={styles.cards}>
				{DIRECTIONS.map((each) => {
					const sign = each === "above" ? 1 : -1;
					const chosen = each === direction;
					const tone = chosen ? trendTone(sign) : "secondary";
					return (
						<Tap
							key={each}
							role="radio"
							aria-checked={chosen}
							testID={`alarm-${each}`}
							onPress={() => onChange(each)}
							style={[styles.card, chosen && { borderColor: colors[tone], backgroundColor: colors[trendTint(sign)] }]}
						>
							<Icon name={sign > 0 ? "trending-up" : "trending-down"} size={24} tone={tone} />
							<Label bold tone={tone}>
								{t(`alarms.directions.${each}`)}
							</Label>
						</Tap>
					);
				})}
			</View>
		</Field>
	);
};

const useStyles = themed(({ colors }) => ({
	cards: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	card: {
		flexGrow: 1,
		alignItems: "center",
		padding: 10,
		borderRadius: RADII.row,
		borderWidth: 1.5,
		borderColor: colors.hairline,
	},
}));
