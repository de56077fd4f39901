import * as z from "zod/mini";
import { instantSchema } from "./api/quotes";
import { MINUTE } from "./time";

export const PLANS = ["monthly", "yearly", "lifetime"] as const;
export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.object({
	tier: z.enum(["free", "pro"]),
	plan: z.nullable(z.enum(PLANS)),
	expiresAt: z.nullable(instantSchema),
	adFreeUntil: z.nullable(instantSchema),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Tier = Entitlement["tier"];

export const FREE_ENTITLEMENT: Entitlement = { tier: "free", plan: null, expiresAt: null, adFreeUntil: null };

/** `alarms` counts the enabled ones. */
export const LIMITS: Record<Tier, { alarms: number; holdings: number }> = {
	free: { alarms: 5, holdings: 10 },
	pro: { alarms: 50, holdings: Infinity },
};

export const AD_BREAK = 60 * MINUTE;

export const tierAt = ({ tier, expiresAt }: Entitlement, now: number): Tier =>
	expiresAt !== null && now >= Date.parse(expiresAt) ? "free" : tier;

export const showsAds = (entitlement: Entitlement, now: number): boolean =>
	tierAt(entitlement, now) === "free" &&
	(entitlement.adFreeUntil === null || now >= Date.parse(entitlement.adFreeUntil));
