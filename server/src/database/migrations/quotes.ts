import type { Migration } from "kysely";
import { required } from "./columns";

export const quotes: Migration = {
	async up(db) {
		await db.schema
			.createTable("market")
			.addColumn("kind", "text", (column) => column.primaryKey())
			.addColumn("publication", "text")
			.execute();
		await db.insertInto("market").values({ kind: "sample" }).execute();
		await db.schema
			.createTable("feed_states")
			.addColumn("name", "text", (column) => column.primaryKey())
			.addColumn("state", "text", required)
			.execute();
	},
};
