import { Exact, type Plan } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import type { Product } from "@/modules/services/billing";
import { fillOrWrap, listRow, makeStyles, useTheme } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { AppText } from "@/ui/text/AppText";
import { Icon, type IconName } from "@/ui/text/Icon";
import { Note } from "@/ui/text/Note";

const ICONS: Record<Plan, IconName> = { monthly: "calendar-outline", yearly: "ribbon-outline", lifetime: "infinite" };

interface Props {
	product: Product;
	/** It is the plan that the user has. */
	current: boolean;
	disabled: boolean;
	onPress: () => void;
}

export const PlanCard = ({ product: { plan, price, currency }, current, ...rest }: Props): ReactElement => {
	const styles = useStyles();
	const { t, money } = useI18n();
	const { cramped, innerWidth } = useTheme();
	return (
		<Touchable once testID={`plan-${plan}`} style={[styles.card, styles[plan]]} {...rest}>
			{!cramped && <Icon name={ICONS[plan]} size={24} tone={plan === "lifetime" ? "gold" : "accentIcon"} />}
			<View style={styles.words}>
				<AppText bold>{t(`pro.plans.${plan}`)}</AppText>
				<Note>
					{current ? t("pro.status") : t(`pro.terms.${plan}`, { monthly: money(Exact.of(price).over(12), currency) })}
				</Note>
			</View>
			<AppText size="title" bold fit={innerWidth}>
				{money(price, currency)}
			</AppText>
		</Touchable>
	);
};

const useStyles = makeStyles((theme) => ({
	card: {
		...listRow(theme),
		flexWrap: "wrap",
		justifyContent: "flex-start",
		columnGap: 12,
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderWidth: 1,
	},
	words: fillOrWrap(theme, 140),
	monthly: {},
	yearly: { borderColor: theme.colors.accentFill, backgroundColor: theme.colors.accentTint },
	lifetime: { borderColor: theme.colors.goldFill, backgroundColor: theme.colors.goldTint },
}));
