import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { LinkButton } from "../../../components/LinkButton";
import { Tap } from "../../../components/Tap";
import { useInFront } from "../../../modules/inFront";
import { useWords } from "../../../modules/words";
import { useAppDispatch } from "../../../store/hooks";
import { RADII, TARGET } from "../../../theme/metrics";
import { themed } from "../../../theme/theme";
import { type End, swapped } from "../modules/converterSlice";
import { AmountRow } from "./AmountRow";
import { ClipboardButtons } from "./ClipboardButtons";
import { PinButton } from "./PinButton";
import { RateBlock } from "./RateBlock";
import { RemarkLine } from "./RemarkLine";
import { SpokenResult } from "./SpokenResult";

interface Props {
	onPickUnit: (end: End) => void;
	onCompare: () => void;
	/** Gives the height of the two amounts, with any remark. */
	onAmountsLayout: ViewProps["onLayout"];
}

export const ConverterCard = ({ onPickUnit, onCompare, onAmountsLayout }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useWords();
	const dispatch = useAppDispatch();
	return (
		<Card style={styles.card}>
			<View onLayout={onAmountsLayout}>
				<AmountRow end="from" onPickUnit={onPickUnit} />
				<View style={styles.divider}>
					<View style={styles.hairline} />
					<Tap
						aria-label={t("converter.swap")}
						testID="converter-swap"
						onPress={() => dispatch(swapped())}
						style={styles.swap}
					>
						<View style={styles.swapFace}>
							<Icon name="swap-vertical" tone="accentIcon" />
						</View>
					</Tap>
					<View style={styles.hairline} />
				</View>
				<AmountRow end="to" onPickUnit={onPickUnit} />
				<RemarkLine />
			</View>
			{useInFront() && <SpokenResult />}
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

const useStyles = themed(({ colors }) => ({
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
