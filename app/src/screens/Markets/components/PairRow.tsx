import { formatRate, type Pair, pairChange, rateOf } from "@lira/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { useBook } from "@/store/prices/useBook";
import { fillOrWrap, listRow, makeStyles } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { ChangePill } from "@/ui/text/ChangePill";
import { FigureRow } from "@/ui/text/FigureRow";

interface Props {
	pair: Pair;
}

/** A searched pair that is no instrument's own price. */
export const PairRow = ({ pair }: Props): ReactElement => {
	const styles = useStyles();
	const { pairName, language } = useI18n();
	const navigation = useNavigation();
	const book = useBook([pair.from, pair.to]);
	return (
		<Touchable
			testID={`row-${pair.from}-${pair.to}`}
			onPress={() => navigation.navigate("Pair", pair)}
			style={styles.row}
		>
			<Mark code={pair.from} />
			<View style={styles.words}>
				<FigureRow size="body" label={pairName(pair)} value={formatRate(rateOf(book, pair, "sell"), language)} />
				<QuoteAge codes={[pair.from, pair.to]} />
			</View>
			<ChangePill percent={pairChange(book, pair)} />
		</Touchable>
	);
};

const useStyles = makeStyles((theme) => ({
	row: { ...listRow(theme), flexWrap: "wrap", justifyContent: "flex-end", columnGap: 10, padding: 10 },
	words: fillOrWrap(theme, 150),
}));
