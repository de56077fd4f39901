import { SECOND } from "@lira/core";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { serverUrl } from "./serverUrl";

const CALL_TIMEOUT = 10 * SECOND;

export type NetworkFailure = "timeout" | "unreachable" | "noServer";

export interface Call extends Pick<AxiosRequestConfig, "method" | "params" | "data"> {
	/** Lets the caller give the call up. */
	attempt?: AbortController;
	/** Makes it conditional: the reply is a 304 if this is still current. */
	etag?: string;
}

/** A reply of any status, or why none came. It never throws. */
export const callServer = async (
	installId: string,
	path: string,
	{ attempt = new AbortController(), etag, ...request }: Call = {},
): Promise<AxiosResponse<unknown> | NetworkFailure> => {
	const baseURL = serverUrl();
	if (baseURL === null) return "noServer";
	// Our own deadline: on iOS the request's timeout starts again with every byte.
	const deadline = setTimeout(() => attempt.abort(), CALL_TIMEOUT);
	try {
		return await axios.request({
			...request,
			baseURL,
			url: path,
			headers: { "X-Install-Id": installId, ...(etag && { "If-None-Match": etag }) },
			signal: attempt.signal,
			validateStatus: null,
		});
	} catch {
		return attempt.signal.aborted ? "timeout" : "unreachable";
	} finally {
		clearTimeout(deadline);
	}
};
