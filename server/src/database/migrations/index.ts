import { type Migration, Migrator } from "kysely";
import type { Database } from "../tables";
import { alarms } from "./alarms";
import { bulletins } from "./bulletins";
import { expiry } from "./expiry";
import { highsAndLows } from "./highsAndLows";
import { history } from "./history";
import { quotes } from "./quotes";
import { servedQuotes } from "./servedQuotes";

/** Run in the order of their names. A released migration is never changed: add one instead. */
const MIGRATIONS: Record<string, Migration> = {
	"001-quotes": quotes,
	"002-history": history,
	"003-alarms": alarms,
	"004-served-quotes": servedQuotes,
	"005-highs-and-lows": highsAndLows,
	"006-bulletins": bulletins,
	"007-expiry": expiry,
};

export const migrate = async (db: Database): Promise<void> => {
	const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
	if (error) throw error;
};
