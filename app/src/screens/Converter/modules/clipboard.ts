import { EMPTY_ENTRY, findAmounts, formatAmount, type FoundAmount, MAX_AMOUNT_LENGTH, readAmount } from "@lira/core";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { otherEnd, unitAdded, unitChosen } from "@/store/converter/converterSlice";
import { remarked, sessionChanged } from "@/store/converter/sessionSlice";
import type { AppState } from "@/store/rootReducer";
import { selectLanguage } from "@/store/settings/settingsSlice";
import type { Thunk } from "@/store/types";
import { amountSet, offerOtherReading } from "./actions";
import { selectFocusedUnit, selectTypedRow } from "./selectors";
import { shortened } from "./shortened";
import { endSlot, focusedSlot, rowSlot, type Slot } from "./slots";

const MAX_CHOICES = 6;

/** Sends the keys to a unit. If it isn't on screen, it takes the place of the end that isn't lira, or gets a row. */
const focusUnit =
	(unit: string): Thunk =>
	(dispatch, getState) => {
		const { mode, pair } = getState().converter;
		if (mode === "multi") return void dispatch(unitAdded(unit));
		const end = pair.to === unit || (pair.from === "TRY" && unit !== "TRY") ? "to" : "from";
		if (pair[end] !== unit) dispatch(unitChosen({ end, unit }));
		dispatch(sessionChanged({ focus: end }));
	};

export const amountPasted =
	(amount: FoundAmount): Thunk =>
	(dispatch, getState) => {
		if (amount.unit && amount.unit !== focusedSlot(getState()).unit) {
			dispatch(focusUnit(amount.unit));
			// An open calculation was in another unit.
			dispatch(focusedSlot(getState()).enter(EMPTY_ENTRY));
		}
		dispatch(amountSet(amount.value));
		dispatch(offerOtherReading(amount));
	};

/** Takes a bare amount or a whole message. */
export const textPasted =
	(pasted: string): Thunk =>
	(dispatch, getState) => {
		const [text, language] = [pasted.trim(), selectLanguage(getState())];
		const [first, ...others] = findAmounts(text, language);
		if (text === "") dispatch(remarked({ kind: "nothingToPaste" }));
		else if (!first)
			dispatch(
				remarked({
					kind: "pasteRefused",
					text: shortened(text),
					problem: readAmount(text.slice(0, MAX_AMOUNT_LENGTH), language).problem ?? "notANumber",
				}),
			);
		else if (others.length > 0)
			dispatch(remarked({ kind: "severalAmounts", amounts: [first, ...others].slice(0, MAX_CHOICES) }));
		else dispatch(amountPasted(first));
	};

export const pasteFromClipboard = (): Thunk<Promise<void>> => async (dispatch) => {
	dispatch(textPasted(await getStringAsync().catch(() => "")));
};

/** In multi mode, the row that has the focus, unless that is the typed one: then lira, or the first other. */
const resultSlot = (state: AppState): Slot => {
	const { mode, typedEnd, units } = state.converter;
	if (mode === "quick") return endSlot(state, otherEnd(typedEnd));
	const results = units.filter((unit) => unit !== selectTypedRow(state).unit);
	return rowSlot(
		state,
		[selectFocusedUnit(state), "TRY"].find((unit) => results.includes(unit)) ?? results[0] ?? "TRY",
	);
};

export const copyResult = (): Thunk<Promise<void>> => async (dispatch, getState) => {
	const { unit, amount } = resultSlot(getState());
	const text = formatAmount(amount, unit, selectLanguage(getState()));
	const isCopied = amount !== null && (await setStringAsync(text).catch(() => false));
	dispatch(remarked(isCopied ? { kind: "copied", text } : { kind: "notCopied" }));
};
