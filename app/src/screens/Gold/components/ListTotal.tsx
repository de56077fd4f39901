import { formatAmount, type GoldLot, type GoldTotal, pricedBy } from "@lira/core";
import { type ReactElement, useState } from "react";
import { Card } from "../../../components/Card";
import { Headline } from "../../../components/Headline";
import { Line } from "../../../components/Line";
import { LinkButton } from "../../../components/LinkButton";
import { Note } from "../../../components/Note";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { selectIsSample } from "../../Markets/modules/selectors";
import { gramsText, listAsText } from "../modules/itemWords";
import { shareText } from "../modules/shareText";
import { useGoldForm } from "../modules/useGoldForm";
import { ForeignWorth } from "./ForeignWorth";

interface Props {
	lines: readonly GoldLot[];
	total: GoldTotal;
}

export const ListTotal = ({ lines, total }: Props): ReactElement => {
	const words = useWords();
	const { t, money, name, language } = words;
	const { book, side } = useGoldForm();
	const sample = useAppSelector(selectIsSample);
	const [shared, setShared] = useState<{
		lines: Props["lines"];
		outcome: Awaited<ReturnType<typeof shareText>>;
	} | null>(null);
	const otherSide = side === "buy" ? "sell" : "buy";

	const share = async (): Promise<void> =>
		setShared({ lines, outcome: await shareText(listAsText(book, lines, side, sample, words)) });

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
			<Line
				label={t(`gold.total.${otherSide}`)}
				value={money(total.value[otherSide], "TRY")}
				testID="gold-other-side"
			/>
			<Line label={t("gold.fineAll")} value={gramsText(total.fineGrams, words)} testID="gold-fine" />
			<ForeignWorth lira={total.value[side]} side={side} />
			<QuoteAge always withSource codes={lines.map(pricedBy)} />
			<LinkButton icon="share-outline" title={t("gold.share")} testID="gold-share" onPress={share} />
			{shared?.lines === lines && shared.outcome !== "shared" && (
				<Note role="status">{t(`gold.${shared.outcome}`)}</Note>
			)}
		</Card>
	);
};
