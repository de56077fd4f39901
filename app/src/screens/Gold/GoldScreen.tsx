import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Page } from "@/components/page/Page";
import { useI18n } from "@/modules/i18n/useI18n";
import { formChanged, GOLD_MODES, undoClosed } from "@/store/gold/goldSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { Segments } from "@/ui/buttons/Segments";
import { UndoBar } from "@/ui/layout/UndoBar";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { BudgetMode } from "./components/BudgetMode";
import { CoinsMode } from "./components/CoinsMode";
import { GramPriceCard } from "./components/GramPriceCard";
import { JewelryMode } from "./components/JewelryMode";
import { ListMode } from "./components/ListMode";

const PANELS = { jewelry: JewelryMode, coins: CoinsMode, budget: BudgetMode, list: ListMode };

export const GoldScreen = (): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const mode = useAppSelector(({ gold }) => gold.form.mode);
	const change = useAppSelector(({ gold }) => gold.undo?.change);
	const Panel = PANELS[mode];
	const close = (undone: boolean): void => void dispatch(undoClosed({ undone }));

	return (
		<Page
			back
			priced
			title={t("gold.title")}
			footer={change && <UndoBar text={t(`gold.${change}`)} onUndo={() => close(true)} onClose={() => close(false)} />}
		>
			<GramPriceCard />
			<Segments
				label={t("gold.mode")}
				values={GOLD_MODES}
				value={mode}
				titleOf={(each) => t(`gold.modes.${each}`)}
				onChange={(each) => dispatch(formChanged({ mode: each }))}
				testID="gold-mode"
				style={styles.modes}
			/>
			<Panel />
			<Disclaimer />
		</Page>
	);
};

const styles = StyleSheet.create({ modes: { marginHorizontal: GUTTER, marginVertical: 5 } });
