import { type Book, codesIn, type Side } from "@lira/core";
import { useDeferredValue } from "react";
import type { GoldForm } from "@/store/gold/goldFormat";
import { formChanged } from "@/store/gold/goldSlice";
import { selectGoldSide } from "@/store/gold/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";

interface GoldFormAccess {
	change: (changes: Partial<GoldForm>) => void;
	book: Book;
	side: Side;
}

export const useGoldForm = (): GoldFormAccess => {
	const dispatch = useAppDispatch();
	return {
		change: (changes) => dispatch(formChanged(changes)),
		book: useBook(codesIn("gold")),
		side: useAppSelector(selectGoldSide),
	};
};

/** One field at a time, so that a key renders only what depends on its own field. */
export const useGoldField = <Name extends keyof GoldForm>(name: Name): GoldForm[Name] =>
	useAppSelector(({ gold }) => gold.form[name]);

/** A field for the lesser figures, which follow the headline. */
export const useDeferredField = <Name extends keyof GoldForm>(name: Name): GoldForm[Name] =>
	useDeferredValue(useGoldField(name));
