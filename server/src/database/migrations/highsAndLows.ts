import { type Migration, sql } from "kysely";

export const highsAndLows: Migration = {
	async up(db) {
		for (const column of ["high", "low"])
			await db.schema.alterTable("price_points").addColumn(column, "double precision").execute();
		// Hours and days take what their finer points still show.
		for (const [step, finer] of [
			[3_600_000, 60_000],
			[86_400_000, 3_600_000],
		] as const) {
			const within = sql`from price_points fine where fine.step = ${sql.lit(finer)} and fine.code = price_points.code
				and fine.bucket >= price_points.bucket * ${sql.lit(step / finer)} and fine.bucket < (price_points.bucket + 1) * ${sql.lit(step / finer)}`;
			await sql`update price_points
				set high = (select max(coalesce(fine.high, fine.close)) ${within}), low = (select min(coalesce(fine.low, fine.close)) ${within})
				where step = ${sql.lit(step)} and exists (select 1 ${within})`.execute(db);
		}
	},
};
