import { isSamePair } from "@lira/core";
import { type ReactElement, useRef, useState } from "react";
import { ArrangeSheet } from "../../../components/ArrangeSheet";
import { IconButton } from "../../../components/IconButton";
import { Strip, type StripHandle } from "../../../components/Strip";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { chipMoved, isPopular, unpinned } from "../modules/converterSlice";
import { PairChip } from "./PairChip";

interface Props {
	onChosen: () => void;
}

export const PairStrip = ({ onChosen }: Props): ReactElement => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const chips = useAppSelector(({ converter }) => converter.chips);
	const pair = useAppSelector(({ converter }) => converter.pair);
	const strip = useRef<StripHandle>(null);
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
