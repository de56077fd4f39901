import { toIso } from "@lira/core";
import * as z from "zod/mini";
import { alarmsFormat, alarmsSlice } from "../alarms/alarmsSlice";
import { converterFormat, converterSlice } from "../converter/converterSlice";
import { favoritesFormat, favoritesSlice } from "../favorites/favoritesSlice";
import { goldFormat } from "../gold/goldFormat";
import { goldSlice } from "../gold/goldSlice";
import { holdingsFormat, holdingsSlice } from "../holdings/holdingsSlice";
import { decode, envelopeOf, NewerFormatError } from "../persistence/storedFormat";
import type { AppState } from "../rootReducer";
import { settingsFormat, settingsSlice } from "../settings/settingsSlice";
import { whatIfFormat, whatIfSlice } from "../whatIf/whatIfSlice";

const SIGNATURE = "lira-tracker-backup";
const VERSION = 1;
export const MAX_BACKUP_BYTES = 10 * 1024 * 1024;

/** Each part is in its stored format, so the migrations that open an old phone's data open an old backup too. */
const PARTS = {
	holdings: [holdingsFormat, holdingsSlice],
	alarms: [alarmsFormat, alarmsSlice],
	favorites: [favoritesFormat, favoritesSlice],
	gold: [goldFormat, goldSlice],
	converter: [converterFormat, converterSlice],
	whatIf: [whatIfFormat, whatIfSlice],
	settings: [settingsFormat, settingsSlice],
} as const;

export const BACKED_UP = Object.keys(PARTS) as (keyof typeof PARTS)[];
export type UserData = { [Key in keyof typeof PARTS]: Omit<AppState[Key], "_persist"> };

export interface Backup {
	savedAt: string;
	data: UserData;
	/** Some values were bad, and are left out. */
	isDamaged: boolean;
}

export type BackupProblem = "tooLarge" | "notABackup" | "cut" | "newer" | "damaged";

const headSchema = z.object({ format: z.literal(SIGNATURE), version: z.int() });
const bodySchema = z.object({ savedAt: z.iso.datetime(), parts: z.record(z.string(), z.unknown()) });

export const writeBackup = (state: UserData, now: number): string => {
	const { items, summaryOn } = state.alarms;
	// The rest of the alarms' state belongs to this installId.
	const data = { ...state, alarms: { ...alarmsSlice.getInitialState(), items, summaryOn } };
	const parts = Object.fromEntries(BACKED_UP.map((key) => [key, envelopeOf<object>(PARTS[key][0], data[key])]));
	return JSON.stringify({ format: SIGNATURE, version: VERSION, savedAt: toIso(now), parts });
};

export const readBackup = (text: string): Backup | BackupProblem => {
	if (text.length > MAX_BACKUP_BYTES) return "tooLarge";
	try {
		// Trimming also drops the byte order mark that an editor may have added.
		const file: unknown = JSON.parse(text.trim());
		const head = headSchema.safeParse(file).data;
		if (!head) return "notABackup";
		if (head.version > VERSION) return "newer";

		const { savedAt, parts } = bodySchema.parse(file);
		const read = BACKED_UP.map((key) => ({
			key,
			...decode<object>(PARTS[key][0], parts[key], PARTS[key][1].getInitialState()),
		}));
		return {
			savedAt,
			data: Object.fromEntries(read.map(({ key, state }) => [key, state])) as UserData,
			isDamaged: read.some(({ isDamaged }) => isDamaged),
		};
	} catch (error) {
		if (error instanceof SyntaxError) return text.includes(SIGNATURE) || text.trim() === "" ? "cut" : "notABackup";
		return error instanceof NewerFormatError ? "newer" : "damaged";
	}
};
