import { dailyChange, formatRate, SIDES } from "@lira/core";
import type { ReactElement } from "react";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { Segments } from "@/ui/buttons/Segments";
import { Card } from "@/ui/layout/Card";
import { ChangePill } from "@/ui/text/ChangePill";
import { Headline } from "@/ui/text/Headline";
import { useGoldForm } from "../modules/useGoldForm";

const STANCES = { buy: "selling", sell: "buying" } as const;

export const GramPriceCard = (): ReactElement => {
	const { t, language } = useI18n();
	const { book, side, change } = useGoldForm();
	return (
		<Card style={{ paddingVertical: 12, gap: 4 }}>
			<Headline
				size="hero"
				label={t(`gold.gramPrice.${side}`)}
				figure={formatRate(book.GRA?.[side] ?? null, language)}
				unit="TRY"
				testID="gold-price"
			>
				<ChangePill percent={book.GRA ? dailyChange(book.GRA) : null} testID="gold-change" />
			</Headline>
			<QuoteAge always withSource codes={["GRA"]} testID="gold-age" />
			<Segments
				label={t("gold.side")}
				values={SIDES.map((each) => STANCES[each])}
				value={STANCES[side]}
				titleOf={(stance) => t(`gold.${stance}`)}
				onChange={(stance) => change({ side: stance === "selling" ? "buy" : "sell" })}
				testID="gold-side"
				style={{ marginTop: 4 }}
			/>
		</Card>
	);
};
