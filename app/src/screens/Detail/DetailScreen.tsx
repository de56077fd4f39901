import { dailyChange, formatRate, instrumentOf, isInstrument, isUnit } from "@lira/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { ChangePill } from "../../components/ChangePill";
import { Disclaimer } from "../../components/Disclaimer";
import { EmptyState } from "../../components/EmptyState";
import { Headline } from "../../components/Headline";
import { IconButton } from "../../components/IconButton";
import { Line } from "../../components/Line";
import { MainButton } from "../../components/MainButton";
import { Page } from "../../components/Page";
import { QuoteAge } from "../../components/QuoteAge";
import { StarButton } from "../../components/StarButton";
import { useWords } from "../../modules/words";
import type { ScreenProps } from "../../routes/params";
import { useAppSelector } from "../../store/hooks";
import { GUTTER } from "../../theme/metrics";
import { useNewAlarm } from "../Alarms/modules/useNewAlarm";
import { selectBook } from "../Markets/modules/selectors";
import { PeriodCard } from "./components/PeriodCard";

export const DetailScreen = ({ route }: ScreenProps<"Detail">): ReactElement => {
	const { t, name, price, language } = useWords();
	const navigation = useNavigation();
	const newAlarm = useNewAlarm();
	const code = route.params.code.toUpperCase();
	const quote = useAppSelector(selectBook)[code];

	if (!isInstrument(code)) {
		return (
			<Page back>
				<EmptyState icon="help" title={t("detail.unknown")} />
			</Page>
		);
	}

	const { quoteUnit, category } = instrumentOf(code);
	const actions = (
		<>
			<IconButton icon="notifications-outline" label={t("alarms.addTitle")} onPress={() => newAlarm(code)} />
			<StarButton code={code} testID="detail-star" />
		</>
	);

	return (
		<Page back priced title={name(code)} actions={actions}>
			<Card>
				<Headline
					label={t("side.sell")}
					figure={formatRate(quote?.sell ?? null, language)}
					unit={category === "index" ? undefined : quoteUnit}
					testID="detail-sell"
				>
					<ChangePill percent={quote ? dailyChange(quote) : null} testID="detail-change" />
				</Headline>
				<Line label={t("side.buy")} value={price(quote?.buy ?? null, code)} size="body" testID="detail-buy" />
				{category === "crypto" && (
					<Line
						label={t("detail.dollarPrice")}
						value={(quote?.usdPrice ? "$" : "") + formatRate(quote?.usdPrice ?? null, language)}
						size="body"
						testID="detail-usd"
					/>
				)}
				<QuoteAge always withSource codes={[code]} testID="detail-age" />
			</Card>
			<PeriodCard code={code} quote={quote} />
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
			<Disclaimer />
		</Page>
	);
};

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginHorizontal: GUTTER, marginVertical: 6 },
	button: { flexGrow: 1, maxWidth: "100%" },
});
