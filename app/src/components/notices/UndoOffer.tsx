import { SECOND } from "@lira/core";
import { type ReactElement, useEffect } from "react";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { undoLatest } from "@/store/undo/undo";
import { undoEnded } from "@/store/undo/undoSlice";
import { UndoBar } from "@/ui/layout/UndoBar";

const OFFERED_FOR = 12 * SECOND;

/** Names the latest removal. Undoing it brings up the one before, and the offer ends by itself. */
export const UndoOffer = (): ReactElement | null => {
	const dispatch = useAppDispatch();
	const offers = useAppSelector(({ undo }) => undo);
	const latest = offers.at(-1);

	useEffect(() => {
		const timer = offers.length > 0 ? setTimeout(() => dispatch(undoEnded()), OFFERED_FOR) : undefined;
		return () => clearTimeout(timer);
	}, [dispatch, offers]);

	if (!latest) return null;
	return (
		<UndoBar
			text={latest.text}
			earlier={offers.length - 1}
			onUndo={() => dispatch(undoLatest())}
			onClose={() => dispatch(undoEnded())}
		/>
	);
};
