import type { Migration } from "kysely";
import { required } from "./columns";

export const history: Migration = {
	async up(db) {
		await db.schema
			.createTable("price_points")
			.addColumn("step", "integer", required)
			.addColumn("code", "text", required)
			.addColumn("bucket", "bigint", required)
			.addColumn("ts", "bigint", required)
			.addColumn("close", "double precision", required)
			.addPrimaryKeyConstraint("price_points_key", ["step", "code", "bucket"])
			.execute();
	},
};
