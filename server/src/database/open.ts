import { messageOf, OperatorError } from "../errors";
import type { Settings } from "../settings";
import type { Connection } from "./connection";
import { openPostgres } from "./postgres";
import { openSqlite } from "./sqlite";

export const openDatabase = async (
	{ DATABASE_URL, DATA_DIR }: Settings,
	{ serving = false }: { serving?: boolean } = {},
): Promise<Connection> => {
	try {
		return await (DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(DATA_DIR, serving));
	} catch (error) {
		const cause = messageOf(error).startsWith("corrupted migrations")
			? "it was written by a newer release"
			: messageOf(error);
		throw new OperatorError(
			`The database in ${DATABASE_URL ? "DATABASE_URL" : `DATA_DIR (${DATA_DIR})`} can't be opened: ${cause}`,
		);
	}
};
