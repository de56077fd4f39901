/** An error that the operator can fix. Its message is printed without a stack. */
export class OperatorError extends Error {}

export const messageOf = (error: unknown): string =>
	error instanceof Error ? error.message || error.name : String(error);

/** A system error's code, such as ECONNREFUSED. Unlike its message, it never holds an address or a key. */
export const codeOf = (error: unknown): string | undefined =>
	error instanceof Error && "code" in error && typeof error.code === "string" ? error.code : undefined;

/** An error whose status and message are sent to the client. */
export class HttpError extends Error {
	constructor(
		readonly statusCode: number,
		message: string,
	) {
		super(message);
	}
}
