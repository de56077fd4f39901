import type { Message } from "@lira/core";
import { readLocalScript } from "./localScript";
import { askSystemPermission } from "./systemNotifications";

export type Permission = "granted" | "denied";

/** How messages reach the app. */
export interface PushGateway {
	requestPermission: () => Promise<Permission>;
	/** A real gateway subscribes this token to the device's interests. It is never sent to our server. */
	getToken: () => Promise<string>;
	/** Returns what stops the handler. */
	onReceive: (handler: (message: Message) => void) => () => void;
}

const handlers = new Set<(message: Message) => void>();

/** The local version has no push service behind it. The app collects its messages from the server, and emits them here. */
export const pushGateway: PushGateway & { emit: (message: Message) => void } = {
	requestPermission: async () => (await readLocalScript()).permission ?? askSystemPermission(),
	getToken: async () => "local-token",
	onReceive(handler) {
		handlers.add(handler);
		return () => handlers.delete(handler);
	},
	emit: (message) => handlers.forEach((handler) => handler(message)),
};
