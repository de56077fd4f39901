import { dailyChange, formatRate, instrumentOf, isInstrument, isUnit } from "@lira/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useNewAlarm } from "@/components/alarms/useNewAlarm";
import { Page } from "@/components/page/Page";
import { MissingPrices } from "@/components/prices/MissingPrices";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { StarButton } from "@/components/prices/StarButton";
import { priceSign, useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { useBook } from "@/store/prices/useBook";
import { GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { EmptyState } from "@/ui/layout/EmptyState";
import { ChangePill } from "@/ui/text/ChangePill";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { FigureRow } from "@/ui/text/FigureRow";
import { Headline } from "@/ui/text/Headline";
import { PeriodCard } from "./components/PeriodCard";

export const DetailScreen = ({ route }: ScreenProps<"Detail">): ReactElement => {
	const { t, name, price, language } = useI18n();
	const { cramped } = useTheme();
	const navigation = useNavigation();
	const newAlarm = useNewAlarm();
	const code = route.params.code.toUpperCase();
	const quote = useBook(isInstrument(code) ? [code] : [])[code];

	if (!isInstrument(code)) {
		return (
			<Page back>
				<EmptyState icon="help" title={t("detail.unknown")} />
			</Page>
		);
	}

	const { category } = instrumentOf(code);
	const actions = (
		<>
			<IconButton icon="notifications-outline" label={t("alarms.addTitle")} onPress={() => newAlarm(code)} />
			<StarButton code={code} testID="detail-star" />
		</>
	);

	const buttons = (
		<View style={styles.buttons}>
			<MainButton
				icon="notifications"
				title={t("detail.setAlarm")}
				testID="detail-alarm"
				onPress={() => newAlarm(code)}
				style={styles.button}
			/>
			{isUnit(code) && (
				<MainButton
					icon="swap-horizontal"
					title={t("detail.convert")}
					testID="detail-convert"
					onPress={() =>
						navigation.navigate("converter", { screen: "Converter", params: { from: code, to: "TRY", amount: "1" } })
					}
					style={styles.button}
				/>
			)}
		</View>
	);

	return (
		// With large text the buttons would leave no room, so there they scroll.
		<Page back priced title={name(code)} actions={actions} footer={!cramped && buttons}>
			<Card>
				<Headline
					label={t("side.sell")}
					figure={formatRate(quote?.sell ?? null, language)}
					unit={priceSign(code) || t("markets.points")}
					testID="detail-sell"
				>
					<ChangePill percent={quote ? dailyChange(quote) : null} testID="detail-change" />
				</Headline>
				<FigureRow label={t("side.buy")} value={price(quote?.buy ?? null, code)} size="body" testID="detail-buy" />
				{category === "crypto" && (
					<FigureRow
						label={t("detail.dollarPrice")}
						value={(quote?.usdPrice ? "$" : "") + formatRate(quote?.usdPrice ?? null, language)}
						size="body"
						testID="detail-usd"
					/>
				)}
				<MissingPrices codes={[code]} testID="detail-missing" />
				<QuoteAge always withSource codes={[code]} testID="detail-age" />
			</Card>
			<PeriodCard code={code} quote={quote} />

			{cramped && buttons}
			<Disclaimer />
		</Page>
	);
};

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginHorizontal: GUTTER, marginVertical: 6 },
	button: { flexGrow: 1, maxWidth: "100%" },
});
