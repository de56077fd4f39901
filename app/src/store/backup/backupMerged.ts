import type { Alarm, GoldList, Holding } from "@lira/core";
import { createAction } from "@reduxjs/toolkit";

/** Some lines of one list. */
export interface ListPart extends GoldList {
	/** The list itself comes and goes with them. */
	isWhole: boolean;
}

export interface Entries {
	holdings: Holding[];
	alarms: Alarm[];
	favorites: string[];
	lists: ListPart[];
}

export const NO_ENTRIES: Entries = { holdings: [], alarms: [], favorites: [], lists: [] };

/** A restore adds entries, and undoing it removes the same ones. Each slice takes its own part. */
export const backupMerged = createAction<{ added: Entries; removed: Entries }>("backup/merged");
