import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { ScreenFrame } from "@/components/page/ScreenFrame";
import { StatusLine } from "@/components/prices/StatusLine";
import { useI18n } from "@/modules/i18n/useI18n";
import { GOLD_MODES } from "@/store/gold/goldFormat";
import { formChanged } from "@/store/gold/goldSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { CHROME_SCALE } from "@/theme/type";
import { Segments } from "@/ui/buttons/Segments";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { BudgetMode } from "./components/BudgetMode";
import { CoinsMode } from "./components/CoinsMode";
import { GramPriceCard } from "./components/GramPriceCard";
import { JewelryMode } from "./components/JewelryMode";
import { ListMode } from "./components/ListMode";
import { TradeMode } from "./components/TradeMode";

const PANELS = { jewelry: JewelryMode, coins: CoinsMode, budget: BudgetMode, trade: TradeMode, list: null };

export const GoldScreen = (): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const mode = useAppSelector(({ gold }) => gold.form.mode);
	const Panel = PANELS[mode];

	return (
		<ScreenFrame back title={t("gold.title")}>
			<StatusLine />
			<Segments
				label={t("gold.mode")}
				values={GOLD_MODES}
				value={mode}
				titleOf={(each) => t(`gold.modes.${each}`)}
				onChange={(each) => dispatch(formChanged({ mode: each }))}
				testID="gold-mode"
				maxScale={CHROME_SCALE}
				style={styles.modes}
			/>
			{Panel ? (
				<ScrollArea key={mode}>
					<StorageNotices />
					<GramPriceCard />
					<Panel />
					<Disclaimer />
				</ScrollArea>
			) : (
				<ListMode />
			)}
		</ScreenFrame>
	);
};

const styles = StyleSheet.create({ modes: { marginHorizontal: GUTTER, marginVertical: 3 } });
