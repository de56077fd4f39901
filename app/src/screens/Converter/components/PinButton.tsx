import { isSamePair } from "@lira/core";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { hasRoomToPin, isPopular, pinned, unpinned } from "../modules/converterSlice";
import { deskChanged } from "../modules/deskSlice";

/** Absent for the six popular pairs, which always have a chip. */
export const PinButton = (): ReactElement | null => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const pair = useAppSelector(({ converter }) => converter.pair);
	const chips = useAppSelector(({ converter }) => converter.chips);
	if (isPopular(pair)) return null;

	const isPinned = chips.some((chip) => isSamePair(chip, pair));
	const action = isPinned
		? unpinned(pair)
		: hasRoomToPin(chips)
			? pinned(pair)
			: deskChanged({ remark: { kind: "pinsFull" } });
	return (
		<IconButton
			icon={isPinned ? "bookmark" : "bookmark-outline"}
			tone={isPinned ? "accentIcon" : "secondary"}
			label={t(isPinned ? "converter.unpin" : "converter.pin")}
			testID="converter-pin"
			onPress={() => dispatch(action)}
		/>
	);
};
