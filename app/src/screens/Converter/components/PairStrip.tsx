import { isSamePair, reversed } from "@lira/core";
import { type ReactElement, useRef, useState } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { chipMoved, isPopular } from "@/store/converter/converterSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";
import { Strip } from "@/ui/layout/Strip";
import { ArrangeSheet } from "@/ui/sheets/ArrangeSheet";
import { unpin } from "../modules/actions";
import { PairChip } from "./PairChip";
import { PinButton } from "./PinButton";

interface Props {
	onChosen: () => void;
}

export const PairStrip = ({ onChosen }: Props): ReactElement => {
	const { t, pairName } = useI18n();
	const dispatch = useAppDispatch();
	const chips = useAppSelector(({ converter }) => converter.chips);
	const pair = useAppSelector(({ converter }) => converter.pair);
	const strip = useRef<ScrollView>(null);
	const [arranging, setArranging] = useState(false);
	// A pair without a chip of its own marks that of its other direction.
	const current = [pair, reversed(pair)].map((each) => chips.find((chip) => isSamePair(chip, each))).find(Boolean);

	return (
		<View style={styles.row}>
			<View style={styles.chips}>
				<Strip ref={strip} role="radiogroup" label={t("converter.pairs")}>
					{chips.map((chip) => (
						<PairChip
							key={`${chip.from}-${chip.to}`}
							pair={chip}
							strip={strip}
							current={chip === current}
							onChosen={onChosen}
						/>
					))}
				</Strip>
			</View>
			<PinButton />
			<IconButton
				icon="reorder-three"
				label={t("converter.editPairs")}
				testID="pairs-arrange"
				onPress={() => setArranging(true)}
			/>
			{arranging && (
				<ArrangeSheet
					title={t("converter.editPairs")}
					items={chips.map((chip) => ({
						id: `${chip.from}-${chip.to}`,
						name: pairName(chip),
						removable: !isPopular(chip),
					}))}
					onMove={(at, step) => dispatch(chipMoved({ at, step }))}
					onRemove={(at, text) => chips[at] && dispatch(unpin(chips[at], text))}
					onClose={() => setArranging(false)}
				/>
			)}
		</View>
	);
};

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" }, chips: { flex: 1 } });
