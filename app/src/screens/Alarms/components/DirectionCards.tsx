import { type Direction, DIRECTIONS } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { RADII } from "@/theme/metrics";
import { makeStyles, useTheme } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { Field } from "@/ui/forms/Field";
import { AppText } from "@/ui/text/AppText";
import { Icon } from "@/ui/text/Icon";
import { trendTint, trendTone } from "@/ui/text/trend";

interface Props {
	direction: Direction;
	onChange: (direction: Direction) => void;
}

export const DirectionCards = ({ direction, onChange }: Props): ReactElement => {
	const styles = useStyles();
	const { colors } = useTheme();
	const { t } = useI18n();
	return (
		<Field label={t("alarms.direction")}>
			<View role="radiogroup" aria-label={t("alarms.direction")} style={styles.cards}>
				{DIRECTIONS.map((each) => {
					const sign = each === "above" ? 1 : -1;
					const chosen = each === direction;
					const tone = chosen ? trendTone(sign) : "secondary";
					return (
						<Touchable
							key={each}
							role="radio"
							aria-checked={chosen}
							testID={`alarm-${each}`}
							onPress={() => onChange(each)}
							style={[styles.card, chosen && { borderColor: colors[tone], backgroundColor: colors[trendTint(sign)] }]}
						>
							<Icon name={sign > 0 ? "trending-up" : "trending-down"} size={24} tone={tone} />
							<AppText bold tone={tone}>
								{t(`alarms.directions.${each}`)}
							</AppText>
						</Touchable>
					);
				})}
			</View>
		</Field>
	);
};

const useStyles = makeStyles(({ colors }) => ({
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
