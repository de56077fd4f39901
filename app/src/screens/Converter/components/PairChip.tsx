import { formatChange, formatRate, type Pair, pairChange, rateOf, shownSign } from "@lira/core";
import { type ReactElement, type RefObject, useEffect, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { pairChosen } from "@/store/converter/converterSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { ageNoteOf, selectQuotesBehind } from "@/store/prices/selectors";
import { useBook } from "@/store/prices/useBook";
import { usePrices } from "@/store/prices/usePrices";
import { GUTTER, RADII } from "@/theme/metrics";
import { makeStyles, surface } from "@/theme/theme";
import { Touchable } from "@/ui/buttons/Touchable";
import { scrollIntoView } from "@/ui/layout/scrollIntoView";
import { AppText } from "@/ui/text/AppText";
import { trendTone } from "@/ui/text/trend";
import { selectConverterBook, selectRatesKey } from "../modules/rates";
import { selectSide } from "../modules/selectors";

interface Props {
	pair: Pair;
	current: boolean;
	strip: RefObject<ScrollView | null>;
	onChosen: () => void;
}

export const PairChip = ({ pair, current, strip, onChosen }: Props): ReactElement => {
	const styles = useStyles();
	const { t, language, ago, pairName } = useI18n();
	const dispatch = useAppDispatch();
	const book = useBook([pair.from, pair.to], selectConverterBook);
	const rate = rateOf(book, pair, useAppSelector(selectSide));
	const { age, ahead } = usePrices((state) => ageNoteOf(state, selectQuotesBehind(state, [pair.from, pair.to])));
	const isLive = useAppSelector(selectRatesKey) === null;
	const view = useRef<View>(null);
	useEffect(() => {
		if (current) scrollIntoView(strip.current, view.current, { horizontal: true, margin: GUTTER });
	}, [current, strip]);

	const change = pairChange(book, pair);
	const warning =
		rate === null ? t("markets.noQuote") : !isLive ? null : ahead ? t("age.ahead") : age ? ago(age) : null;

	return (
		<Touchable
			ref={view}
			role="radio"
			aria-checked={current}
			testID={`pair-${pair.from}-${pair.to}`}
			onPress={() => {
				dispatch(pairChosen(pair));
				onChosen();
			}}
			style={[styles.chip, current && styles.current]}
		>
			<View style={styles.head}>
				<AppText size="caps" bold tone={current ? "accent" : "secondary"}>
					{pairName(pair)}
				</AppText>
				{isLive && (
					<AppText size="caps" bold tone={trendTone(shownSign(change))}>
						{formatChange(change, language)}
					</AppText>
				)}
			</View>
			<View style={styles.head}>
				<AppText bold>{formatRate(rate, language)}</AppText>
				{warning && (
					<AppText size="caps" tone="warning">
						{warning}
					</AppText>
				)}
			</View>
		</Touchable>
	);
};

const useStyles = makeStyles((theme) => ({
	chip: { ...surface(theme, RADII.row), borderWidth: 1, marginTop: 4, paddingHorizontal: 10, paddingVertical: 2 },
	current: { borderColor: theme.colors.accentFill, backgroundColor: theme.colors.accentTint },
	head: {
		flexDirection: theme.fontScale > 1.5 ? "column" : "row",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: 8,
	},
}));
