import { formatAmount, type GoldLot, type GoldTotal, pricedBy } from "@lira/core";
import { type ReactElement, useState } from "react";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { shareText } from "@/modules/platform/shareText";
import { useAppSelector } from "@/store/hooks";
import { selectBook, selectIsSample } from "@/store/prices/selectors";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Card } from "@/ui/layout/Card";
import { FigureRow } from "@/ui/text/FigureRow";
import { Headline } from "@/ui/text/Headline";
import { Note } from "@/ui/text/Note";
import { gramsText, listAsText } from "../modules/itemText";
import { useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";

interface Props {
	lines: readonly GoldLot[];
	total: GoldTotal;
}

export const ListTotal = ({ lines, total }: Props): ReactElement => {
	const i18n = useI18n();
	const { t, money, name, language } = i18n;
	const { side } = useGoldForm();
	const book = useAppSelector(selectBook);
	const sample = useAppSelector(selectIsSample);
	const [shared, setShared] = useState<{
		lines: Props["lines"];
		outcome: Awaited<ReturnType<typeof shareText>>;
	} | null>(null);
	const otherSide = side === "buy" ? "sell" : "buy";

	const share = async (): Promise<void> =>
		setShared({ lines, outcome: await shareText(listAsText(book, lines, side, sample, i18n)) });

	return (
		<Card>
			<Headline
				label={t(`gold.total.${side}`)}
				figure={formatAmount(total.value[side], "TRY", language)}
				unit="TRY"
				testID="gold-result"
			/>
			{total.unpriced.length > 0 && (
				<Note warning testID="gold-left-out">
					{t("gold.leavesOut", { names: total.unpriced.map(name).join(", ") })}
				</Note>
			)}
			<FigureRow
				label={t(`gold.total.${otherSide}`)}
				value={money(total.value[otherSide], "TRY")}
				testID="gold-other-side"
			/>
			<FigureRow label={t("gold.fineAll")} value={gramsText(total.fineGrams, i18n)} testID="gold-fine" />
			<ForeignWorth lira={total.value[side]} side={side} />
			<QuoteAge always withSource codes={lines.map(pricedBy)} />
			<LinkButton icon="share-outline" title={t("gold.share")} testID="gold-share" onPress={share} />
			{shared?.lines === lines && shared.outcome !== "shared" && (
				<Note role="status">{t(`gold.${shared.outcome}`)}</Note>
			)}
		</Card>
	);
};
