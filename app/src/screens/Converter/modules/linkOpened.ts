import { EMPTY_ENTRY, foldText, isUnit, readAmount } from "@lira/core";
import type { ConverterLink } from "@/modules/navigation/params";
import { type End, entered, modeChosen, unitChosen } from "@/store/converter/converterSlice";
import { type Ignored, sessionChanged } from "@/store/converter/sessionSlice";
import { selectLanguage } from "@/store/settings/settingsSlice";
import type { Thunk } from "@/store/types";
import { textPasted } from "./actions";
import { shortened } from "./shortened";

const unitIn = (text: string = ""): string => foldText(String(text).trim()).toUpperCase().replace(/^TL$/, "TRY");

/** Takes what it can from a link, and notes the rest. */
export const linkOpened =
	(link: ConverterLink): Thunk =>
	(dispatch, getState) => {
		const ignored: Ignored = { codes: [], repeated: null, amount: null };
		for (const end of ["from", "to"] satisfies End[]) {
			if (!link[end]) continue;
			const unit = unitIn(link[end]);
			if (!isUnit(unit)) ignored.codes.push(shortened(String(link[end]).trim()));
			// Choosing it again would swap the two, and leave the amount in the other unit.
			else if (end === "to" && unit === unitIn(link.from)) ignored.repeated = unit;
			else dispatch(unitChosen({ end, unit }));
		}

		const text = link.amount ? String(link.amount) : null;
		const isRead = text !== null && !readAmount(text, selectLanguage(getState())).problem;
		if (text !== null && !isRead) ignored.amount = shortened(text);
		const isWhole = ignored.codes.length === 0 && !ignored.repeated && ignored.amount === null;
		dispatch(modeChosen("quick"));
		dispatch(sessionChanged({ focus: "from", ignored: isWhole ? null : ignored }));
		if (!isRead) return;
		// Or it would complete a calculation that was left open.
		dispatch(entered({ end: "from", entry: EMPTY_ENTRY }));
		dispatch(textPasted(text));
	};
