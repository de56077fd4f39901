import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { otherEnd } from "@/store/converter/converterSlice";
import { useAppSelector } from "@/store/hooks";
import { Announcement } from "@/ui/text/Announcement";
import { selectAmounts, selectFigures } from "../modules/selectors";

export const ResultAnnouncement = (): ReactElement => {
	const { t, name } = useI18n();
	const text = useAppSelector((state) => {
		const end = otherEnd(state.converter.typedEnd);
		return selectAmounts(state)[end] && `${selectFigures(state)[end].figure} ${name(state.converter.pair[end])}`;
	});
	return <Announcement testID="converter-spoken" text={text ?? t("converter.noResult")} />;
};
