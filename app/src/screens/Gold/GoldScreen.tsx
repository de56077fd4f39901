import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Disclaimer } from "../../components/Disclaimer";
import { Page } from "../../components/Page";
import { Segments } from "../../components/Segments";
import { UndoBar } from "../../components/UndoBar";
import { useWords } from "../../modules/words";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { GUTTER } from "../../theme/metrics";
import { BudgetMode } from "./components/BudgetMode";
import { CoinsMode } from "./components/CoinsMode";
import { GramPriceCard } from "./components/GramPriceCard";
import { JewelryMode } from "./components/JewelryMode";
import { ListMode } from "./components/ListMode";
import { formChanged, GOLD_MODES, undoClosed } from "./modules/goldSlice";

const PANELS = { jewelry: JewelryMode, coins: CoinsMode, budget: BudgetMode, list: ListMode };

export const GoldScreen = (): ReactElement => {
	const { t } = useWords();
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
