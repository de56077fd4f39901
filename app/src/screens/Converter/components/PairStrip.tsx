import { isSamePair } from "@lira/core";
import { type ReactElement, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { chipMoved, isPopular, unpinned } from "@/store/converter/converterSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";
import { Strip } from "@/ui/layout/Strip";
import { ArrangeSheet } from "@/ui/sheets/ArrangeSheet";
import { PairChip } from "./PairChip";

interface Props {
	onChosen: () => void;
}

export const PairStrip = ({ onChosen }: Props): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const chips = useAppSelector(({ converter }) => converter.chips);
	const pair = useAppSelector(({ converter }) => converter.pair);
	const strip = useRef<ScrollView>(null);
	const [arranging, setArranging] = useState(false);

	return (
		<>
			<Strip
				ref={strip}
				role="radiogroup"
				label={t("converter.pairs")}
				tail={
					<IconButton
						icon="options-outline"
						label={t("converter.editPairs")}
						testID="pairs-arrange"
						onPress={() => setArranging(true)}
					/>
				}
			>
				{chips.map((chip) => (
					<PairChip
						key={`${chip.from}-${chip.to}`}
						pair={chip}
						strip={strip}
						current={isSamePair(chip, pair)}
						onChosen={onChosen}
					/>
				))}
			</Strip>
			{arranging && (
				<ArrangeSheet
					title={t("converter.editPairs")}
					items={chips.map((chip) => ({
						id: `${chip.from}-${chip.to}`,
						name: `${chip.from}/${chip.to}`,
						removable: !isPopular(chip),
					}))}
					onMove={(at, step) => dispatch(chipMoved({ at, step }))}
					onRemove={(at) => chips[at] && dispatch(unpinned(chips[at]))}
					onClose={() => setArranging(false)}
				/>
			)}
		</>
	);
};
