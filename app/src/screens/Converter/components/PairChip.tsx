import { formatChange, formatRate, type Pair, pairChange, rateOf, shownSign } from "@lira/core";
import { type ReactElement, type RefObject, useEffect, useRef } from "react";
import { View } from "react-native";
import { Label } from "../../../components/Label";
import type { StripHandle } from "../../../components/Strip";
import { Tap } from "../../../components/Tap";
import { trendTone } from "../../../components/trend";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { RADII } from "../../../theme/metrics";
import { surface, themed } from "../../../theme/theme";
import { ageNoteOf, selectBook, selectHitch, selectQuotesBehind } from "../../Markets/modules/selectors";
import { usePrices } from "../../Markets/modules/usePrices";
import { pairChosen } from "../modules/converterSlice";
import { selectSide } from "../modules/selectors";

interface Props {
	pair: Pair;
	current: boolean;
	strip: RefObject<StripHandle | null>;
	onChosen: () => void;
}

export const PairChip = ({ pair, current, strip, onChosen }: Props): ReactElement => {
	const styles = useStyles();
	const { t, language, ago } = useWords();
	const dispatch = useAppDispatch();
	const book = useAppSelector(selectBook);
	const rate = rateOf(book, pair, useAppSelector(selectSide));
	// Whenever the prices aren't live, a chip gives its age.
	const { age } = usePrices((state) =>
		ageNoteOf(state, selectQuotesBehind(state, [pair.from, pair.to]), selectHitch(state) !== null),
	);
	const view = useRef<View>(null);
	useEffect(() => {
		if (current && view.current) strip.current?.reveal(view.current);
	}, [current, strip]);

	const change = pairChange(book, pair);
	const warning = rate === null ? t("markets.noQuote") : age ? ago(age) : null;

	return (
		<Tap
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
				<Label size="caps" bold tone={current ? "accent" : "secondary"}>{`${pair.from}/${pair.to}`}</Label>
				<Label size="caps" bold tone={trendTone(shownSign(change))}>
					{formatChange(change, language)}
				</Label>
			</View>
			<Label bold>{formatRate(rate, language)}</Label>
			{warning && (
				<Label size="caps" tone="warning">
					{warning}
				</Label>
			)}
		</Tap>
	);
};

const useStyles = themed((theme) => ({
	chip: { ...surface(theme, RADII.row), borderWidth: 1, marginVertical: 3, paddingHorizontal: 10, paddingVertical: 4 },
	current: { borderColor: theme.colors.accentFill, backgroundColor: theme.colors.accentTint },
	head: { flexDirection: theme.fontScale > 1.5 ? "column" : "row", justifyContent: "space-between", columnGap: 8 },
}));
