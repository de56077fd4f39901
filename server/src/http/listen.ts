import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { codeOf, OperatorError } from "../errors";
import type { Settings } from "../settings";
import type { Api } from "./api";

const explainListenError =
	({ HOST, PORT }: Settings) =>
	(error: unknown): never => {
		const code = codeOf(error);
		if (code === "EADDRINUSE") throw new OperatorError(`PORT ${PORT} is in use. Set PORT to another one.`);
		throw new OperatorError(`${code === "EACCES" ? `PORT ${PORT}` : `HOST ${HOST}`} can't be listened on (${code})`);
	};

export const requireFreePort = async (settings: Settings): Promise<void> => {
	const probe = createServer((socket) => socket.destroy()).listen(settings.PORT, settings.HOST);
	await once(probe, "listening").catch(explainListenError(settings));
	await once(probe.close(), "close");
};

/** Returns the address to open. */
export const listen = async (api: Api, settings: Settings): Promise<string> => {
	const { HOST, PORT } = settings;
	await api.ready();
	await api.listen({ host: HOST, port: PORT }).catch(explainListenError(settings));
	const host = ["0.0.0.0", "::"].includes(HOST) ? "127.0.0.1" : HOST.includes(":") ? `[${HOST}]` : HOST;
	return `http://${host}:${(api.server.address() as AddressInfo).port}`;
};
