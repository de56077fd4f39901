import type { Migration } from "kysely";
import { required } from "./columns";

export const bulletins: Migration = {
	async up(db) {
		await db.schema
			.createTable("bulletins")
			.addColumn("day", "text", required)
			.addColumn("code", "text", required)
			.addColumn("buy", "double precision", required)
			.addColumn("sell", "double precision", required)
			.addPrimaryKeyConstraint("bulletins_key", ["day", "code"])
			.execute();
		await db.schema
			.createTable("archive_days")
			.addColumn("archive", "text", required)
			.addColumn("day", "text", required)
			.addColumn("found", "integer", required)
			.addPrimaryKeyConstraint("archive_days_key", ["archive", "day"])
			.execute();
	},
};
