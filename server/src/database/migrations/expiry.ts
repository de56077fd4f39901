import type { Migration } from "kysely";

export const expiry: Migration = {
	async up({ schema }) {
		// 0 is a device that hasn't been seen since this migration. The first sweep starts its time.
		for (const [table, column] of [
			["devices", "seen_at"],
			["alarms", "armed_at"],
		] as const)
			await schema
				.alterTable(table)
				.addColumn(column, "bigint", (added) => added.notNull().defaultTo(0))
				.execute();
		await schema.alterTable("devices").addColumn("revision", "text").execute();

		await schema.createIndex("seen_devices").on("devices").column("seen_at").execute();
		await schema.createIndex("sent_messages").on("messages").column("sent_at").execute();
		await schema
			.createIndex("fired_alarms")
			.on("alarms")
			.column("triggered_at")
			.where("triggered_at", "is not", null)
			.execute();
	},
};
