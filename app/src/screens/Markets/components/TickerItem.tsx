import { dailyChange, formatChange, shownSign } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Label } from "../../../components/Label";
import { trendTone } from "../../../components/trend";
import { useWords } from "../../../modules/words";
import { CHROME_SCALE } from "../../../theme/type";
import { ageNoteOf, selectBook } from "../modules/selectors";
import { usePrices } from "../modules/usePrices";

interface Props {
	code: string;
}

export const TickerItem = ({ code }: Props): ReactElement | null => {
	const { price, language, ago } = useWords();
	const facts = usePrices((state) => {
		const quote = selectBook(state)[code];
		return quote && { sell: quote.sell, prevClose: quote.prevClose, age: ageNoteOf(state, [quote]).age };
	});
	if (!facts) return null;

	const change = dailyChange(facts);
	const small = { size: "caption", maxScale: CHROME_SCALE } as const;
	return (
		<View style={styles.item}>
			<Label {...small} tone="secondary" bold>
				{code}
			</Label>
			<Label {...small} bold>
				{price(facts.sell, code)}
			</Label>
			<Label {...small} tone={facts.age === null ? trendTone(shownSign(change)) : "warning"}>
				{facts.age === null ? formatChange(change, language) : ago(facts.age)}
			</Label>
		</View>
	);
};

const styles = StyleSheet.create({ item: { flexDirection: "row", gap: 5, paddingLeft: 16 } });
