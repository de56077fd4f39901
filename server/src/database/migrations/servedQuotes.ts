import type { Migration } from "kysely";

export const servedQuotes: Migration = {
	up: ({ schema }) => schema.alterTable("market").addColumn("state", "text").execute(),
};
