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
	const { price, language, ago } = useI18n();
	const facts = usePrices((state) => {
		const quote = selectBook(state)[code];
		return quote && { sell: quote.sell, prevClose: quote.prevClose, age: ageNoteOf(state, [quote]).age };
	});
	if (!facts) return null;

	const change = dailyChange(facts);
	const small = { size: "caption", maxScale: CHROME_SCALE } as const;
	return (
		<View style={styles.item}>
			<AppText {...small} tone="secondary" bold>
				{code}
			</AppText>
			<AppText {...small} bold>
				{price(facts.sell, code)}
			</AppText>
			<AppText {...small} tone={facts.age === null ? trendTone(shownSign(change)) : "warning"}>
				{facts.age === null ? formatChange(change, language) : ago(facts.age)}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({ item: { flexDirection: "row", gap: 5, paddingLeft: 16 } });
