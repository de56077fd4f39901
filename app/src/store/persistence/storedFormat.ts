import * as z from "zod/mini";
import type { StoredKey } from "./keys";
import { salvage } from "./salvage";

/** How one slice is kept on the device: as `{version, data}` under a key of its own. */
export interface StoredFormat<State> {
	key: StoredKey;
	schema: z.ZodMiniType<State>;
	/** The first takes version 1 to version 2, and so on. Adding one is what raises the version. */
	migrations: readonly ((older: unknown) => unknown)[];
}

export class NewerFormatError extends Error {}

const envelopeSchema = z.object({ version: z.int().check(z.minimum(1)), data: z.unknown() });

const versionOf = ({ migrations }: StoredFormat<unknown>): number => migrations.length + 1;

export interface Decoded<State> {
	state: State;
	/** Some values were bad, and are left out. */
	isDamaged: boolean;
}

/** Throws if it is not this format at all, or a newer version of it. */
export const decode = <State>(format: StoredFormat<State>, envelope: unknown, defaults: State): Decoded<State> => {
	const { version, data } = envelopeSchema.parse(envelope);
	if (version > versionOf(format)) throw new NewerFormatError();
	const migrated = format.migrations.slice(version - 1).reduce((older, migrate) => migrate(older), data);
	const whole = format.schema.safeParse(migrated);
	return whole.success
		? { state: whole.data, isDamaged: false }
		: { state: salvage(format.schema, migrated, defaults), isDamaged: true };
};

export const envelopeOf = <State>(format: StoredFormat<State>, state: unknown): { version: number; data: State } => ({
	version: versionOf(format),
	data: format.schema.parse(state),
});

/** It goes through the schema, so that what is written can be read, and equal states give equal text. */
export const encode = <State>(format: StoredFormat<State>, state: unknown): string =>
	JSON.stringify(envelopeOf(format, state));
