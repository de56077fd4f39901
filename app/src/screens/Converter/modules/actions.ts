import { entryFromResult, entryOf, foldText, formatAmount, isUnit, type Key, pressKey, readAmount } from "@lira/core";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import type { ConverterLink } from "../../../routes/params";
import type { Thunk } from "../../../store/hooks";
import { selectLanguage } from "../../Settings/modules/settingsSlice";
import { type End, entered, modeChosen, otherEnd, unitChosen } from "./converterSlice";
import { deskChanged } from "./deskSlice";
import { selectAmounts, selectFocus } from "./selectors";

const MAX_QUOTED_LENGTH = 24;

const shortened = (text: string): string =>
	text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;

export const keyPressed =
	(key: Key): Thunk =>
	(dispatch, getState) => {
		const state = getState();
		const { pair, typedEnd, entry } = state.converter;
		const end = selectFocus(state);
		const next = pressKey(
			end === typedEnd ? entry : entryFromResult(selectAmounts(state)[end], key, pair[end]),
			key,
			pair[end],
		);
		dispatch(
			typeof next === "string"
				? deskChanged({ remark: { kind: "keyRefused", problem: next } })
				: entered({ end, entry: next }),
		);
	};

/** Puts a whole amount in, which the next digit replaces. */
export const amountSet =
	(value: string | number): Thunk =>
	(dispatch, getState) => {
		dispatch(entered({ end: selectFocus(getState()), entry: entryOf(value) }));
	};

export const textPasted =
	(text: string): Thunk =>
	(dispatch, getState) => {
		const reading = readAmount(text.trim(), selectLanguage(getState()));
		if (reading.problem) {
			const { problem } = reading;
			dispatch(
				deskChanged({
					remark:
						text.trim() === ""
							? { kind: "nothingToPaste" }
							: { kind: "pasteRefused", text: shortened(text.trim()), problem },
				}),
			);
			return;
		}
		const { value, other } = reading;
		dispatch(amountSet(value));
		if (other !== undefined) dispatch(deskChanged({ remark: { kind: "twoReadings", value, other } }));
	};

export const pasteFromClipboard = (): Thunk<Promise<void>> => async (dispatch) => {
	dispatch(textPasted(await getStringAsync().catch(() => "")));
};

export const copyResult = (): Thunk<Promise<void>> => async (dispatch, getState) => {
	const state = getState();
	const end = otherEnd(state.converter.typedEnd);
	const result = selectAmounts(state)[end];
	const text = formatAmount(result, state.converter.pair[end], selectLanguage(state));
	const isCopied = result !== null && (await setStringAsync(text).catch(() => false));
	dispatch(deskChanged({ remark: isCopied ? { kind: "copied", text } : { kind: "notCopied" } }));
};

/** Takes what it can from a link, and notes the rest. */
export const linkOpened =
	(link: ConverterLink): Thunk =>
	(dispatch, getState) => {
		const codes: string[] = [];
		for (const end of ["from", "to"] satisfies End[]) {
			if (!link[end]) continue;
			const given = String(link[end]).trim();
			const unit = foldText(given).toUpperCase().replace(/^TL$/, "TRY");
			if (isUnit(unit)) dispatch(unitChosen({ end, unit }));
			else codes.push(shortened(given));
		}

		const text = link.amount ? String(link.amount) : null;
		const isRead = text !== null && !readAmount(text, selectLanguage(getState())).problem;
		const amount = text === null || isRead ? null : shortened(text);
		dispatch(modeChosen("quick"));
		dispatch(deskChanged({ focus: "from", ignored: codes.length > 0 || amount !== null ? { codes, amount } : null }));
		if (isRead) dispatch(textPasted(text));
	};
