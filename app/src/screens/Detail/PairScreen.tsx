import { formatRate, isUnit, legsOf, pairChange, rateOf, reversed } from "@lira/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Page } from "@/components/page/Page";
import { MissingPrices } from "@/components/prices/MissingPrices";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { useBook } from "@/store/prices/useBook";
import { IconButton } from "@/ui/buttons/IconButton";
import { Card } from "@/ui/layout/Card";
import { EmptyState } from "@/ui/layout/EmptyState";
import { ChangePill } from "@/ui/text/ChangePill";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { Headline } from "@/ui/text/Headline";
import { PairPeriodCard } from "./components/PairPeriodCard";

export const PairScreen = ({ route: { params }, navigation: own }: ScreenProps<"Pair">): ReactElement => {
	const { t, pairName, unit, language } = useI18n();
	const navigation = useNavigation();
	const pair = { from: params.from.toUpperCase(), to: params.to.toUpperCase() };
	const units = [pair.from, pair.to];
	const isPair = units.every(isUnit) && pair.from !== pair.to;
	const book = useBook(isPair ? units : []);
	if (!isPair)
		return (
			<Page back>
				<EmptyState icon="help" title={t("detail.unknown")} />
			</Page>
		);

	const actions = (
		<>
			<IconButton
				icon="swap-vertical"
				label={t("converter.swap")}
				testID="pair-swap"
				onPress={() => own.setParams(reversed(pair))}
			/>
			<IconButton
				icon="calculator-outline"
				label={t("detail.convert")}
				testID="pair-convert"
				onPress={() => navigation.navigate("converter", { screen: "Converter", params: pair, pop: true })}
			/>
		</>
	);
	return (
		<Page back priced title={pairName(pair)} actions={actions}>
			<Card>
				<Headline
					label={`1 ${unit(pair.from)}`}
					figure={formatRate(rateOf(book, pair, "sell"), language)}
					unit={pair.to === "TRY" ? "₺" : unit(pair.to)}
					testID="pair-rate"
				>
					<ChangePill percent={pairChange(book, pair)} />
				</Headline>
				<QuoteAge always withSource codes={units} />
				<MissingPrices codes={units.flatMap(legsOf)} />
			</Card>
			<PairPeriodCard pair={pair} />
			<Disclaimer />
		</Page>
	);
};
