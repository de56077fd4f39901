import { isSamePair } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { hasRoomToPin, isPopular, pinned } from "@/store/converter/converterSlice";
import { remarked } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";
import { unpin } from "../modules/actions";

/** Absent for the six popular pairs, which always have a chip. */
export const PinButton = (): ReactElement | null => {
	const { t, pairName } = useI18n();
	const dispatch = useAppDispatch();
	const pair = useAppSelector(({ converter }) => converter.pair);
	const chips = useAppSelector(({ converter }) => converter.chips);
	if (isPopular(pair)) return null;

	const isPinned = chips.some((chip) => isSamePair(chip, pair));
	const toggle = (): unknown => {
		if (isPinned) return dispatch(unpin(pair, t("action.removed", { name: pairName(pair) })));
		return dispatch(hasRoomToPin(chips) ? pinned(pair) : remarked({ kind: "pinsFull" }));
	};
	return (
		<IconButton
			icon={isPinned ? "bookmark" : "bookmark-outline"}
			tone={isPinned ? "accentIcon" : "secondary"}
			label={t(isPinned ? "converter.unpin" : "converter.pin")}
			testID="converter-pin"
			onPress={toggle}
		/>
	);
};
