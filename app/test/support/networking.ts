import { request } from "node:http";
import { gunzipSync } from "node:zlib";

/** React Native's XMLHttpRequest is native code. This one goes through Node, and unzips replies as both systems do. */
export const xmlHttpRequestOn = (phone) =>
	class {
		status = 0;
		onloadend = null;
		sent = { "accept-encoding": "gzip" };
		received = {};

		open(method, url) {
			Object.assign(this, { method, url });
		}

		setRequestHeader(name, value) {
			this.sent[name] = value;
		}

		getAllResponseHeaders() {
			return Object.entries(this.received)
				.map((header) => header.join(": "))
				.join("\r\n");
		}

		send(body) {
			phone.calls.push(`${this.method} ${this.url.replace(/^http:\/\/[^/]+/, "")}`);
			phone.openCalls.add(this);
			if (!phone.online) return void setImmediate(() => this.finish("onerror"));
			this.call = request(this.url, { method: this.method, headers: this.sent, agent: false }, async (reply) => {
				const bytes = Buffer.concat(await reply.toArray().catch(() => []));
				const isZipped = reply.headers["content-encoding"] === "gzip" && bytes.length > 0;
				const responseText = (isZipped ? gunzipSync(bytes) : bytes).toString();
				Object.assign(this, { status: reply.statusCode, received: reply.headers, responseText });
				this.finish("onloadend");
			});
			this.call.on("error", () => this.finish("onerror")).end(body ?? undefined);
		}

		abort() {
			this.call?.destroy();
			this.finish("onabort");
		}

		finish(event) {
			if (phone.openCalls.delete(this)) this[event]?.({});
		}
	};
