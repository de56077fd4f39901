import { writeDecimal } from "@lira/core";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import type { Remark } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { CHROME_SCALE } from "@/theme/type";
import { Chip } from "@/ui/buttons/Chip";
import { OtherReading } from "@/ui/forms/OtherReading";
import { ChipGrid, GROWING } from "@/ui/layout/ChipGrid";
import { Announcement } from "@/ui/text/Announcement";
import { AppText } from "@/ui/text/AppText";
import { readingChosen } from "../modules/actions";
import { amountPasted } from "../modules/clipboard";

const describeRemark = (remark: Remark | null, t: TFunction): string => {
	if (!remark || remark.kind === "twoReadings") return "";
	if (remark.kind === "severalAmounts") return t("converter.severalAmounts");
	if (remark.kind === "keyRefused") return t(`amount.${remark.problem}`);
	if (remark.kind === "pasteRefused")
		return t("converter.pasteRefused", { text: remark.text, reason: t(`amount.${remark.problem}`) });
	return remark.kind === "copied" ? t("converter.copied", { value: remark.text }) : t(`converter.${remark.kind}`);
};

export const RemarkLine = (): ReactElement => {
	const dispatch = useAppDispatch();
	const remark = useAppSelector(({ converterSession }) => converterSession.remark);
	const { t, money, language } = useI18n();
	const text = describeRemark(remark, t);
	return (
		<View>
			<Announcement text={text} />
			{remark?.kind === "twoReadings" && (
				<OtherReading value={remark.value} other={remark.other} onChoose={(other) => dispatch(readingChosen(other))} />
			)}
			{text !== "" && (
				<AppText
					aria-hidden
					size="caption"
					bold
					maxScale={CHROME_SCALE}
					tone={remark?.kind === "copied" ? "rising" : "warning"}
					testID="converter-remark"
				>
					{text}
				</AppText>
			)}
			{remark?.kind === "severalAmounts" && (
				<ChipGrid role="group" label={text}>
					{remark.amounts.map((amount, at) => (
						<Chip
							key={at}
							title={amount.unit ? money(amount.value, amount.unit) : writeDecimal(amount.value, language)}
							testID={`paste-choice-${at}`}
							onPress={() => dispatch(amountPasted(amount))}
							style={GROWING}
						/>
					))}
				</ChipGrid>
			)}
		</View>
	);
};
