import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { type End, swapped } from "@/store/converter/converterSlice";
import { useAppDispatch } from "@/store/hooks";
import { RADII, TARGET } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Touchable } from "@/ui/buttons/Touchable";
import { Card } from "@/ui/layout/Card";
import { Icon } from "@/ui/text/Icon";
import { AmountRow } from "./AmountRow";
import { ClipboardButtons } from "./ClipboardButtons";
import { PinButton } from "./PinButton";
import { RateBlock } from "./RateBlock";
import { RemarkLine } from "./RemarkLine";
import { ResultAnnouncement } from "./ResultAnnouncement";

interface Props {
	onPickUnit: (end: End) => void;
	onCompare: () => void;
	/** The two amounts, with any remark. */
	amountsRef: Ref<View>;
	onAmountsLayout: ViewProps["onLayout"];
}

export const ConverterCard = ({ onPickUnit, onCompare, amountsRef, onAmountsLayout }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	return (
		<Card style={styles.card}>
			<View ref={amountsRef} onLayout={onAmountsLayout}>
				<AmountRow end="from" onPickUnit={onPickUnit} />
				<View style={styles.divider}>
					<View style={styles.hairline} />
					<Touchable
						aria-label={t("converter.swap")}
						testID="converter-swap"
						onPress={() => dispatch(swapped())}
						style={styles.swap}
					>
						<View style={styles.swapFace}>
							<Icon name="swap-vertical" tone="accentIcon" />
						</View>
					</Touchable>
					<View style={styles.hairline} />
				</View>
				<AmountRow end="to" onPickUnit={onPickUnit} />
				<RemarkLine />
			</View>
			{useIsFocused() && <ResultAnnouncement />}
			<View style={styles.rule} />
			<RateBlock />
			<View style={styles.actions}>
				<LinkButton
					icon="git-compare-outline"
					title={t("offer.title")}
					testID="converter-compare"
					onPress={onCompare}
				/>
				<View style={styles.icons}>
					<PinButton />
					<ClipboardButtons />
				</View>
			</View>
		</Card>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	card: { borderRadius: RADII.converter, marginTop: 0, paddingTop: 8, paddingBottom: 0, gap: 0 },
	// The swap button reaches a little over both rows, and stays on top of them.
	divider: {
		height: TARGET,
		marginVertical: -8,
		zIndex: 1,
		flexDirection: "row",
		alignItems: "center",
		pointerEvents: "box-none",
	},
	hairline: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
	swap: { alignItems: "center" },
	swapFace: {
		width: 38,
		height: 38,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.raised,
	},
	rule: { height: StyleSheet.hairlineWidth, marginVertical: 8, backgroundColor: colors.hairline },
	actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
	icons: { flexDirection: "row", marginLeft: "auto", marginRight: -12 },
}));
