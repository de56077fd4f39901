import { INSTRUMENTS } from "@lira/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { InstrumentField } from "@/components/pickers/InstrumentField";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { chooseSummaryCard, selectSummaryCards } from "@/store/settings/summaryCards";
import { GUTTER, TARGET } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { SummaryCard } from "./SummaryCard";

const GAP = 4;
/** What the button takes of the row. The rest of its target lies in the page's margin. */
const BUTTON_ROOM = TARGET - GUTTER - 8;

interface Props {
	onOpen: (code: string) => void;
}

/** Four prices at one look. */
export const SummaryCards = ({ onOpen }: Props): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const codes = useAppSelector(selectSummaryCards);
	const width = Math.floor((useTheme().width - 2 * GUTTER - BUTTON_ROOM - GAP) / 2);
	const [isChoosing, setChoosing] = useState(false);

	return (
		<View style={styles.row}>
			<View role="group" aria-label={t("markets.summary")} style={styles.cards}>
				{codes.map((code, at) => (
					<SummaryCard key={at} code={code} width={width} onOpen={onOpen} />
				))}
			</View>
			<View style={styles.button}>
				<IconButton
					icon="pencil"
					label={t("markets.editSummary")}
					testID="cards-choose"
					onPress={() => setChoosing(true)}
				/>
			</View>
			{isChoosing && (
				<Sheet title={t("markets.summary")} onClose={() => setChoosing(false)}>
					<ScrollArea>
						<Card>
							{codes.map((code, at) => (
								<InstrumentField
									key={at}
									label={t("markets.card", { number: at + 1 })}
									code={code}
									among={INSTRUMENTS}
									onChange={(chosen) => dispatch(chooseSummaryCard(at, chosen))}
									testID={`card-${at}`}
								/>
							))}
						</Card>
					</ScrollArea>
				</Sheet>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingLeft: GUTTER, paddingBottom: 1 },
	cards: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: GAP },
	button: { marginLeft: BUTTON_ROOM + GUTTER - TARGET },
});
