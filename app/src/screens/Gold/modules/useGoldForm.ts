import type { Book, Side } from "@lira/core";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectBook } from "../../Markets/modules/selectors";
import { formChanged, type GoldForm, selectGoldSide } from "./goldSlice";

interface GoldDesk {
	form: GoldForm;
	change: (changes: Partial<GoldForm>) => void;
	book: Book;
	side: Side;
}

export const useGoldForm = (): GoldDesk => {
	const dispatch = useAppDispatch();
	return {
		form: useAppSelector(({ gold }) => gold.form),
		change: (changes) => dispatch(formChanged(changes)),
		book: useAppSelector(selectBook),
		side: useAppSelector(selectGoldSide),
	};
};
