import { isSamePair } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { hasRoomToPin, isPopular, pinned, unpinned } from "@/store/converter/converterSlice";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";

/** Absent for the six popular pairs, which always have a chip. */
export const PinButton = (): ReactElement | null => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const pair = useAppSelector(({ converter }) => converter.pair);
	const chips = useAppSelector(({ converter }) => converter.chips);
	if (isPopular(pair)) return null;

	const isPinned = chips.some((chip) => isSamePair(chip, pair));
	const action = isPinned
		? unpinned(pair)
		: hasRoomToPin(chips)
			? pinned(pair)
			: sessionChanged({ remark: { kind: "pinsFull" } });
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
