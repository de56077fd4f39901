import AsyncStorage from "@react-native-async-storage/async-storage";
import { storageKeyOf, type StoredKey } from "./keys";
import type { StorageProblem } from "./storageSlice";
import { decode, encode, NewerFormatError, type StoredFormat } from "./storedFormat";

const SLOW_READ = 1500;
const NOTHING_STORED = { state: undefined, isDamaged: false };

/** One key of the device's storage. It never writes over what it hasn't read whole. */
export class Vault<State> {
	readonly storageKey: string;
	onProblem: (problem: StorageProblem | null) => void = () => undefined;

	/** Called once it is known that there is no stored state to wait for. */
	onEmpty: () => void = () => undefined;

	private locked = true;
	/** What the key holds, so that an unchanged state isn't written again. */
	private held: string | null = null;
	/** The stored text, while it has bad values in it. It is copied aside before the key is written. */
	private damaged: string | null = null;
	private latest: unknown;
	private writes: Promise<void> = Promise.resolve();

	constructor(
		readonly format: StoredFormat<State>,
		private readonly defaults: State,
	) {
		this.storageKey = storageKeyOf(format.key);
	}

	/** Undefined if there is nothing stored, or nothing readable. */
	async read(): Promise<State | undefined> {
		const slowTimer = setTimeout(() => this.onProblem("slow"), SLOW_READ);
		try {
			return this.adopt(await AsyncStorage.getItem(this.storageKey));
		} catch {
			return this.lock("unreadable");
		} finally {
			clearTimeout(slowTimer);
		}
	}

	/** Takes the text that the key now holds, whether we read it or another tab wrote it. */
	adopt(text: string | null): State | undefined {
		try {
			const { state, isDamaged } =
				text === null ? NOTHING_STORED : decode(this.format, JSON.parse(text), this.defaults);
			this.held = isDamaged ? encode(this.format, state) : text;
			this.damaged = isDamaged ? text : null;
			this.locked = false;
			if (text === null) this.onEmpty();
			this.onProblem(isDamaged ? "damaged" : null);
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

	/** When the user asks: copies the unreadable or damaged bytes to a key of their own, and lets saving go on. */
	async startAfresh(): Promise<void> {
		const unreadable = await AsyncStorage.getItem(this.storageKey);
		if (unreadable !== null) await this.keepCopy(unreadable);
		this.adopt(null);
		await this.write();
	}

	private async writeLatest(): Promise<void> {
		if (this.locked || this.latest === undefined) return;
		try {
			const text = encode(this.format, this.latest);
			if (text !== this.held) {
				if (this.damaged !== null) await this.keepCopy(this.damaged);
				this.damaged = null;
				await AsyncStorage.setItem(this.storageKey, text);
			}
			this.held = text;
			this.onProblem(this.damaged === null ? null : "damaged");
		} catch {
			this.onProblem("unsaved");
		}
	}

	private keepCopy(text: string): Promise<void> {
		return AsyncStorage.setItem(`${this.storageKey}:kept:${Date.now()}`, text);
	}

	private lock(problem: StorageProblem): undefined {
		this.locked = true;
		this.onProblem(problem);
		return undefined;
	}
}

export type Vaults = Map<StoredKey, Vault<object>>;
