/** One test's end, as Hermes reports it. `error` is null when it passed. */
export interface Outcome {
	name: string;
	error: string | null;
}
