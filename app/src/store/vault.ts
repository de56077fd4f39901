import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StorageTrouble } from "./storageSlice";
import { storageKeyOf } from "./keys";
import { decode, encode, NewerFormatError, type StoredFormat } from "./storedFormat";

const SLOW_READ = 1500;

/** One key of the device's storage. It never writes over what it hasn't read whole. */
export class Vault<State> {
	readonly storageKey: string;
	onTrouble: (trouble: StorageTrouble | null) => void = () => undefined;

	/** Called once it is known that there is no stored state to wait for. */
	onEmpty: () => void = () => undefined;

	private locked = true;
	/** What the key holds, so that an unchanged state isn't written again. */
	private held: string | null = null;
	private latest: unknown;
	private writes: Promise<void> = Promise.resolve();

	constructor(readonly format: StoredFormat<State>) {
		this.storageKey = storageKeyOf(format.key);
	}

	/** Undefined if there is nothing stored, or nothing readable. */
	async read(): Promise<State | undefined> {
		const patience = setTimeout(() => this.onTrouble("slow"), SLOW_READ);
		try {
			return this.adopt(await AsyncStorage.getItem(this.storageKey));
		} catch {
			return this.lock("unreadable");
		} finally {
			clearTimeout(patience);
		}
	}

	/** Takes the text that the key now holds, whether we read it or another tab wrote it. */
	adopt(text: string | null): State | undefined {
		try {
			const state = text === null ? undefined : decode(this.format, text);
			this.held = text;
			this.locked = false;
			if (text === null) this.onEmpty();
			this.onTrouble(null);
			return state;
		} catch (error) {
			return this.lock(error instanceof NewerFormatError ? "newer" : "unreadable");
		}
	}

	write(state: unknown = this.latest): Promise<void> {
		this.latest = state;
		this.writes = this.writes.then(() => this.writeLatest());
		return this.writes;
	}

	/** At the user's word: copies the unreadable bytes to a key of their own, and lets saving go on. */
	async startAfresh(): Promise<void> {
		const unreadable = await AsyncStorage.getItem(this.storageKey);
		if (unreadable !== null) await AsyncStorage.setItem(`${this.storageKey}:kept:${Date.now()}`, unreadable);
		this.adopt(null);
		await this.write();
	}

	private async writeLatest(): Promise<void> {
		if (this.locked || this.latest === undefined) return;
		try {
			const text = encode(this.format, this.latest);
			if (text !== this.held) await AsyncStorage.setItem(this.storageKey, text);
			this.held = text;
			this.onTrouble(null);
		} catch {
			this.onTrouble("unsaved");
		}
	}

	private lock(trouble: StorageTrouble): undefined {
		this.locked = true;
		this.onTrouble(trouble);
		return undefined;
	}
}
