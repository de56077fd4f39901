import { dailyChange, formatChange, shownSign } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { ageNoteOf, selectBook } from "@/store/prices/selectors";
import { usePrices } from "@/store/prices/usePrices";
import { CHROME_SCALE } from "@/theme/type";
import { AppText } from "@/ui/text/AppText";
import { trendTone } from "@/ui/text/trend";

interface Props {
	code: string;
}

export const TickerItem = ({ code }: Props): ReactElement | null => {
	const { t, unit, price, language, ago } = useI18n();
	const facts = usePrices((state) => {
		const quote = selectBook(state)[code];
		return quote && { sell: quote.sell, prevClose: quote.prevClose, ...ageNoteOf(state, [quote]) };
	});
	if (!facts) return null;

	const change = dailyChange(facts);
	const warning = facts.ahead ? t("age.ahead") : facts.age === null ? null : ago(facts.age);
	const small = { size: "caption", maxScale: CHROME_SCALE } as const;
	return (
		<View style={styles.item}>
			<AppText {...small} tone="secondary" bold>
				{unit(code)}
			</AppText>
			<AppText {...small} bold>
				{price(facts.sell, code)}
			</AppText>
			<AppText {...small} tone={warning === null ? trendTone(shownSign(change)) : "warning"}>
				{warning ?? formatChange(change, language)}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({ item: { flexDirection: "row", gap: 5, paddingLeft: 16 } });
