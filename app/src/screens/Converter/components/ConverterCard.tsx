import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { type End, swapped } from "@/store/converter/converterSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { RADII, TARGET } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Touchable } from "@/ui/buttons/Touchable";
import { Card } from "@/ui/layout/Card";
import { Icon } from "@/ui/text/Icon";
import { AmountRow } from "./AmountRow";
import { ClipboardButtons } from "./ClipboardButtons";
import { ExchangeLine } from "./ExchangeLine";
import { RateLine } from "./RateLine";
import { RemarkLine } from "./RemarkLine";
import { ResultAnnouncement } from "./ResultAnnouncement";

interface Props {
	onOpen: (sheet: End | "offer" | "options") => void;
	/** The two amounts, with any remark. */
	amountsRef: Ref<View>;
	onAmountsLayout: ViewProps["onLayout"];
}

export const ConverterCard = ({ onOpen, amountsRef, onAmountsLayout }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const navigation = useNavigation();
	const pair = useAppSelector(({ converter }) => converter.pair);
	return (
		<Card style={styles.card}>
			<View ref={amountsRef} onLayout={onAmountsLayout}>
				<AmountRow end="from" onPickUnit={onOpen} />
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
				<AmountRow end="to" onPickUnit={onOpen} />
				<RemarkLine />
			</View>
			{useIsFocused() && <ResultAnnouncement />}
			<RateLine />
			<ExchangeLine />
			<View style={styles.actions}>
				<LinkButton title={t("converter.compare")} testID="converter-compare" onPress={() => onOpen("offer")} />
				<View style={styles.icons}>
					<IconButton
						icon="analytics-outline"
						label={t("converter.chart")}
						testID="converter-chart"
						onPress={() => navigation.navigate("Pair", pair)}
					/>
					<IconButton
						icon="options-outline"
						label={t("converter.options")}
						testID="converter-options"
						onPress={() => onOpen("options")}
					/>
					<ClipboardButtons />
				</View>
			</View>
		</Card>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	card: { borderRadius: RADII.converter, marginTop: 2, marginBottom: 0, paddingTop: 0, paddingBottom: 0, gap: 0 },
	// The swap button reaches over both rows, and stays on top of them.
	divider: {
		height: TARGET,
		marginVertical: -18,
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
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		marginTop: -8,
		marginBottom: -5,
	},
	icons: { flexDirection: "row", marginLeft: "auto", marginRight: -12 },
}));
