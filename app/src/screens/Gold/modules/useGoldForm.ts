import type { Book, Side } from "@lira/core";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { useTrailing } from "../../../store/useTrailing";
import { selectBook } from "../../Markets/modules/selectors";
import { formChanged, type GoldForm, selectGoldSide } from "./goldSlice";

interface GoldDesk {
	change: (changes: Partial<GoldForm>) => void;
	book: Book;
	side: Side;
}

export const useGoldForm = (): GoldDesk => {
	const dispatch = useAppDispatch();
	return {
		change: (changes) => dispatch(formChanged(changes)),
		book: useAppSelector(selectBook),
		side: useAppSelector(selectGoldSide),
	};
};

/** One field at a time, so that a key renders only what depends on its own field. */
export const useGoldField = <Name extends keyof GoldForm>(name: Name): GoldForm[Name] =>
	useAppSelector(({ gold }) => gold.form[name]);

/** A field for the lesser figures, which follow the headline. */
export const useTrailingField = <Name extends keyof GoldForm>(name: Name): GoldForm[Name] =>
	useTrailing(({ gold }) => gold.form[name]);
