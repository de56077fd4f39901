import { type Migration, sql } from "kysely";
import { required } from "./columns";

export const alarms: Migration = {
	async up({ schema }) {
		await schema
			.createTable("devices")
			.addColumn("owner", "text", (column) => column.primaryKey())
			.addColumn("summary_since", "bigint")
			.addColumn("collected_summary", "text")
			.execute();
		await schema
			.createTable("alarms")
			.addColumn("owner", "text", required)
			.addColumn("id", "text", required)
			.addColumn("code", "text", required)
			.addColumn("direction", "text", required)
			.addColumn("level", "double precision", required)
			.addColumn("enabled", "integer", required)
			.addColumn("created_at", "text", required)
			.addColumn("triggered_at", "bigint")
			.addPrimaryKeyConstraint("alarms_key", ["owner", "id"])
			.execute();
		await schema
			.createIndex("armed_alarms")
			.on("alarms")
			.columns(["code", "direction", "level"])
			.where(sql.ref("enabled"), "=", 1)
			.execute();
		await schema
			.createTable("messages")
			.addColumn("interest", "text", required)
			.addColumn("id", "text", required)
			.addColumn("body", "text", required)
			.addColumn("sent_at", "bigint", required)
			.addColumn("expires_at", "bigint")
			.addPrimaryKeyConstraint("messages_key", ["interest", "id"])
			.execute();
	},
};
