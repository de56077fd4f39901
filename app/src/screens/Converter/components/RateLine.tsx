import { formatRate, type Pair, rateOf, reversed } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { useTheme } from "@/theme/theme";
import { TEXT_SIZES, textWidth } from "@/theme/type";
import { FigureText } from "@/ui/text/FigureText";
import { selectConverterBook } from "../modules/rates";
import { selectSide } from "../modules/selectors";

/** The rate in both directions. */
export const RateLine = (): ReactElement => {
	const { language, unit } = useI18n();
	const side = useAppSelector(selectSide);
	const pair = useAppSelector(({ converter }) => converter.pair);
	const book = useBook([pair.from, pair.to], selectConverterBook);
	const { innerWidth, fontScale } = useTheme();

	const write = (direction: Pair): string =>
		`1 ${unit(direction.from)} = ${formatRate(rateOf(book, direction, side), language)} ${unit(direction.to)}`;
	const [there, back] = [write(pair), write(reversed(pair))];
	// Where both directions don't fit one line, each takes its own.
	const oneLine = textWidth(`${there} · ${back}`, TEXT_SIZES.caption * fontScale) <= innerWidth;
	return (
		<FigureText size="caption" bold testID="converter-rate">{`${there} ·${oneLine ? " " : "\n"}${back}`}</FigureText>
	);
};
