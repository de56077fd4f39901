import { DEAL_ON, SIDES } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { sideChosen } from "@/store/gold/goldSlice";
import { selectGoldSide } from "@/store/gold/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { Segments } from "@/ui/buttons/Segments";

export const SideSwitch = (): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const deal = DEAL_ON[useAppSelector(selectGoldSide)];

	return (
		<Segments
			label={t("gold.side")}
			values={SIDES.map((side) => DEAL_ON[side])}
			value={deal}
			titleOf={(each) => t(`offer.sides.${each}`)}
			onChange={(each) => each !== deal && dispatch(sideChosen(each === "selling" ? "buy" : "sell"))}
			testID="gold-side"
		/>
	);
};
