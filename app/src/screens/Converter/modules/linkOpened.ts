import { EMPTY_ENTRY, foldText, istanbulDate, isUnit, RATE_SOURCES, readAmount, readDate } from "@lira/core";
import type { ConverterLink } from "@/modules/navigation/params";
import { type End, entered, modeChosen, unitChosen } from "@/store/converter/converterSlice";
import { type Ignored, sessionChanged } from "@/store/converter/sessionSlice";
import { selectNow } from "@/store/prices/selectors";
import { selectLanguage } from "@/store/settings/settingsSlice";
import type { Thunk } from "@/store/types";
import { amountPasted } from "./clipboard";
import { shortened } from "./shortened";

const unitIn = (text: string = ""): string => foldText(String(text).trim()).toUpperCase().replace(/^TL$/, "TRY");

/** Takes what it can from a link, and notes the rest. */
export const linkOpened =
	(link: ConverterLink): Thunk =>
	(dispatch, getState) => {
		const ignored: Ignored = { codes: [], repeated: null, amount: null, date: null, source: null };
		for (const end of ["from", "to"] satisfies End[]) {
			if (!link[end]) continue;
			const unit = unitIn(link[end]);
			if (!isUnit(unit)) ignored.codes.push(shortened(String(link[end]).trim()));
			// Choosing it again would swap the two, and leave the amount in the other unit.
			else if (end === "to" && unit === unitIn(link.from)) ignored.repeated = unit;
			else dispatch(unitChosen({ end, unit }));
		}

		const text = link.amount ? String(link.amount) : null;
		const reading = text === null ? null : readAmount(text, selectLanguage(getState()));
		if (text !== null && reading?.problem) ignored.amount = shortened(text);
		const given = link.date ? readDate(String(link.date)) : undefined;
		const day = given && (given.dmy ?? given.mdy);
		const date = day && (given.mdy ?? day) === day && day <= istanbulDate(selectNow(getState())) ? day : null;
		if (link.date && !date) ignored.date = shortened(String(link.date));
		const source = RATE_SOURCES.find((each) => each === String(link.source).trim().toLowerCase());
		if (link.source && !source) ignored.source = shortened(String(link.source));

		const { codes, ...rest } = ignored;
		const isWhole = codes.length === 0 && Object.values(rest).every((part) => part === null);
		dispatch(modeChosen("quick"));
		dispatch(sessionChanged({ focus: "from", date, source: source ?? "market", ignored: isWhole ? null : ignored }));
		if (!reading || reading.problem) return;
		// Or it would complete a calculation that was left open.
		dispatch(entered({ end: "from", entry: EMPTY_ENTRY }));
		dispatch(amountPasted(reading));
	};
