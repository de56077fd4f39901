import { type Health, MINUTE, toIso } from "@lira/core";
import { codeOf } from "../errors";

type Fault = Health["databaseFaults"][number];

/** A request that succeeds may touch other rows than one that failed, so only time clears that fault. */
const REQUEST_FAULT_LASTS = MINUTE;

/** The jobs whose latest use of the database failed. */
export class DatabaseFaults {
	private readonly faults = new Map<Fault["job"], { at: number; cause: string }>();

	constructor(private readonly now: () => number) {}

	/** It keeps only the error's code, since a message may hold the database's address. */
	note(job: Fault["job"], error: unknown): void {
		this.faults.set(job, { at: this.now(), cause: codeOf(error) ?? "see the log" });
	}

	async watch<Result>(job: Fault["job"], work: Promise<Result>): Promise<Result> {
		try {
			const result = await work;
			this.faults.delete(job);
			return result;
		} catch (error) {
			this.note(job, error);
			throw error;
		}
	}

	list(): Fault[] {
		return [...this.faults]
			.filter(([job, { at }]) => job !== "requests" || Math.abs(this.now() - at) < REQUEST_FAULT_LASTS)
			.map(([job, { at, cause }]) => ({ job, at: toIso(at), cause }));
	}

	/** For a server that no longer has these jobs. */
	clear(...jobs: Fault["job"][]): void {
		for (const job of jobs) this.faults.delete(job);
	}
}
