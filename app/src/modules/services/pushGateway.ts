import type { Message } from "@lira/core";
import { askSystemPermission, type Permission } from "@/modules/platform/systemNotifications";
import { readLocalScript } from "./localScript";

/** How messages reach the app while it isn't asking the server for them. */
export interface PushGateway {
	requestPermission: () => Promise<Permission>;
	/** It is never sent to our server. */
	getToken: () => Promise<string>;
	/** Makes these the token's interests at the push service, in place of its earlier ones. */
	subscribe: (token: string, interests: readonly string[]) => Promise<void>;
	/** Returns what stops the handler. */
	onReceive: (handler: (message: Message) => void) => () => void;
}

const handlers = new Set<(message: Message) => void>();

/**
 * Lets a test or a demo deliver a message through the local version.
 * @public
 */
export const emitLocally = (message: Message): void => handlers.forEach((handler) => handler(message));

/** The local version has no push service behind it, so the app gets only the messages that it collects itself. */
export const pushGateway: PushGateway = {
	requestPermission: async () => (await readLocalScript()).permission ?? askSystemPermission(),
	getToken: async () => "local-token",
	subscribe: async () => undefined,
	onReceive(handler) {
		handlers.add(handler);
		return () => handlers.delete(handler);
	},
};
