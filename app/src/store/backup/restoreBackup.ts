import { isSamePair, NO_AMOUNT } from "@lira/core";
import type { UnknownAction } from "@reduxjs/toolkit";
import { limitAppliedTo, summaryTurned } from "../alarms/alarmsSlice";
import { askPermission } from "../alarms/messages";
import { selectAlreadyMet, selectEnabledCount, selectExpectsMessages } from "../alarms/selectors";
import { converterFormat, converterSet, converterSlice } from "../converter/converterSlice";
import { selectAlarmLimit } from "../entitlement/selectors";
import { formChanged } from "../gold/goldSlice";
import { countLines, listsOf } from "../gold/selectors";
import { settingsChanged, settingsFormat } from "../settings/settingsSlice";
import type { Thunk } from "../types";
import { withUndo } from "../undo/undo";
import { whatIfChanged, whatIfFormat } from "../whatIf/whatIfSlice";
import type { UserData } from "./backupFile";
import { backupMerged, NO_ENTRIES } from "./backupMerged";
import { newEntries } from "./newEntries";

const preferencesOf = ({ settings, converter, whatIf, gold }: UserData): UnknownAction[] => [
	settingsChanged(settingsFormat.schema.parse(settings)),
	converterSet(converterFormat.schema.parse(converter)),
	whatIfChanged(whatIfFormat.schema.parse(whatIf)),
	formChanged(gold.form),
];

/** Adds the entries that the phone lacks, and takes the backup's settings. `text` names it in the Undo. */
export const restoreBackup =
	(saved: UserData, text: string): Thunk =>
	(dispatch, getState) => {
		const own = getState();
		const fresh = newEntries(own, saved);
		// One whose level is passed has most likely fired since the backup, and would fire again at once.
		const met = selectAlreadyMet(own, fresh.alarms);
		const entries = {
			...fresh,
			alarms: fresh.alarms.map((alarm) => (met.includes(alarm) ? { ...alarm, enabled: false } : alarm)),
		};
		const room = Math.max(0, selectAlarmLimit(own) - selectEnabledCount(own));
		// The backup's offers were made for its own lines.
		const hasLines = countLines(listsOf(own)) > 0;
		const form = {
			...saved.gold.form,
			...(hasLines && { listOffer: NO_AMOUNT, tradeOffer: NO_AMOUNT, tradeSide: null }),
		};
		const { chips, units } = saved.converter;
		const converter = {
			...saved.converter,
			chips: [...chips, ...own.converter.chips.filter((chip) => !chips.some((each) => isSamePair(each, chip)))],
			units: [
				...new Set([
					...units,
					...own.converter.units.filter((unit) => !converterSlice.getInitialState().units.includes(unit)),
				]),
			],
		};
		const turnsSummaryOn = saved.alarms.summaryOn && !own.alarms.summaryOn;

		dispatch(
			withUndo(
				text,
				backupMerged({ added: entries, removed: NO_ENTRIES }),
				backupMerged({ added: NO_ENTRIES, removed: entries }),
				...preferencesOf(own),
				...(turnsSummaryOn ? [summaryTurned(false)] : []),
			),
		);
		dispatch(limitAppliedTo({ ids: entries.alarms.map(({ id }) => id), room }));
		for (const action of preferencesOf({ ...saved, converter, gold: { ...saved.gold, form } })) dispatch(action);
		if (turnsSummaryOn) dispatch(summaryTurned(true));
		if (selectExpectsMessages(getState())) void dispatch(askPermission());
	};
