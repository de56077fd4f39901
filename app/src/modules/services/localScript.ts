import { entitlementSchema } from "@lira/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod/mini";

const KEY = "lira:local-services";

const scriptSchema = z.partial(
	z.object({
		permission: z.enum(["granted", "denied"]),
		purchase: z.enum(["purchased", "cancelled", "failed"]),
		rewarded: z.enum(["completed", "dismissed", "failed"]),
		/** What the local store has sold. */
		entitlement: entitlementSchema,
	}),
);
type LocalScript = z.infer<typeof scriptSchema>;

/** How the local services answer. Left empty, everything succeeds. A test or a demo writes it to simulate the rest. */
export const readLocalScript = async (): Promise<LocalScript> =>
	scriptSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? "{}"));

export const changeLocalScript = async (changes: LocalScript): Promise<void> =>
	AsyncStorage.setItem(KEY, JSON.stringify({ ...(await readLocalScript()), ...changes }));
