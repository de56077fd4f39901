import { readFile, stat } from "node:fs/promises";
import { SECOND } from "@lira/core";
import axios, { type AxiosResponse } from "axios";
import { codeOf, messageOf } from "../errors";
import { FeedError } from "./reply";

const MAX_BYTES = 5_000_000;
const TOO_LARGE = "the reply is larger than 5 MB";
const MAX_REDIRECTS = 5;
const FEED_TIMEOUT = 10 * SECOND;

const retryAfterOf = ({ headers }: AxiosResponse): number => {
	const value = String(headers["retry-after"]);
	const wait = /^\d+$/.test(value) ? Number(value) * SECOND : Date.parse(value) - Date.now();
	return wait > 0 ? wait : 0;
};

const readLocal = async (url: URL): Promise<Uint8Array> => {
	if ((await stat(url)).size > MAX_BYTES) throw new FeedError(TOO_LARGE);
	return readFile(url);
};

const readRemote = async (url: URL, headers: Record<string, string>, signal: AbortSignal): Promise<Uint8Array> => {
	const response = await axios.get<Uint8Array>(url.href, {
		headers: { "User-Agent": "lira-tracker", ...headers },
		// A redirect to another host must not carry the operator's keys there.
		sensitiveHeaders: Object.keys(headers),
		signal,
		responseType: "arraybuffer",
		maxContentLength: MAX_BYTES,
		maxRedirects: MAX_REDIRECTS,
		validateStatus: null,
	});
	if (response.status !== 200)
		throw new FeedError(`the feed answered ${response.status}`, retryAfterOf(response), response.status);
	return response.data;
};

const explain = (error: unknown): string => {
	const code = codeOf(error);
	if (code === "ERR_CANCELED") return `no whole reply came within ${FEED_TIMEOUT / SECOND} s`;
	if (code === "ERR_FR_TOO_MANY_REDIRECTS") return `the feed redirected more than ${MAX_REDIRECTS} times`;
	if (messageOf(error).includes("maxContentLength")) return TOO_LARGE;
	if (code === "ERR_BAD_RESPONSE") return "the reply broke off";
	return `the feed could not be read (${code ?? "unknown cause"})`;
};

/** A feed's reply as text. Whatever goes wrong is a FeedError. */
export const download = async (url: URL, headers: Record<string, string>, stop: AbortSignal): Promise<string> => {
	// One deadline for the whole reply: a socket timeout would let a trickle go on for ever.
	const attempt = new AbortController();
	const abort = (): void => attempt.abort();
	const deadline = setTimeout(abort, FEED_TIMEOUT);
	stop.addEventListener("abort", abort);
	try {
		const bytes = await (url.protocol === "file:" ? readLocal(url) : readRemote(url, headers, attempt.signal));
		const text = new TextDecoder().decode(bytes);
		if (text.trim() === "") throw new FeedError("the reply is empty");
		return text;
	} catch (error) {
		throw error instanceof FeedError ? error : new FeedError(explain(error));
	} finally {
		clearTimeout(deadline);
		stop.removeEventListener("abort", abort);
	}
};
