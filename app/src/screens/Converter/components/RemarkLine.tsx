import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Label } from "../../../components/Label";
import { OtherReading } from "../../../components/OtherReading";
import { Spoken } from "../../../components/Spoken";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { CHROME_SCALE } from "../../../theme/type";
import { readingChosen } from "../modules/actions";
import type { Remark } from "../modules/deskSlice";

const wordsFor = (remark: Remark | null, t: TFunction): string => {
	if (!remark || remark.kind === "twoReadings") return "";
	if (remark.kind === "keyRefused") return t(`amount.${remark.problem}`);
	if (remark.kind === "pasteRefused")
		return t("converter.pasteRefused", { text: remark.text, reason: t(`amount.${remark.problem}`) });
	return remark.kind === "copied" ? t("converter.copied", { value: remark.text }) : t(`converter.${remark.kind}`);
};

export const RemarkLine = (): ReactElement => {
	const dispatch = useAppDispatch();
	const remark = useAppSelector(({ desk }) => desk.remark);
	const text = wordsFor(remark, useWords().t);
	return (
		<View>
			<Spoken text={text} />
			{remark?.kind === "twoReadings" && (
				<OtherReading value={remark.value} other={remark.other} onChoose={(other) => dispatch(readingChosen(other))} />
			)}
			{text !== "" && (
				<Label
					aria-hidden
					size="caption"
					bold
					maxScale={CHROME_SCALE}
					tone={remark?.kind === "copied" ? "rising" : "warning"}
					testID="converter-remark"
				>
					{text}
				</Label>
			)}
		</View>
	);
};
