import { type Entitlement, FREE_ENTITLEMENT, type Plan, toIso } from "@lira/core";
import { addMonths } from "date-fns/addMonths";
import { changeLocalScript, readLocalScript } from "./localScript";

export interface Product {
	plan: Plan;
	price: number;
	currency: string;
}

/** The app stores' billing. A call rejects when the store can't be reached. */
export interface Billing {
	/** False for a version that takes no money, which the Paywall then says. */
	charges: boolean;
	getProducts: () => Promise<Product[]>;
	purchase: (plan: Plan) => Promise<"purchased" | "cancelled" | "failed">;
	restore: () => Promise<Entitlement>;
	getEntitlement: () => Promise<Entitlement>;
}

const MONTHS: Record<Plan, number | null> = { monthly: 1, yearly: 12, lifetime: null };

const sold = async (): Promise<Entitlement> => (await readLocalScript()).entitlement ?? FREE_ENTITLEMENT;

/** The local version: fixed products, no charge, and subscriptions that don't renew. */
export const billing: Billing = {
	charges: false,
	getProducts: async () => [
		{ plan: "monthly", price: 49.99, currency: "TRY" },
		{ plan: "yearly", price: 399.99, currency: "TRY" },
		{ plan: "lifetime", price: 999.99, currency: "TRY" },
	],
	async purchase(plan) {
		const { purchase = "purchased" } = await readLocalScript();
		const months = MONTHS[plan];
		const expiresAt = months === null ? null : toIso(addMonths(Date.now(), months).getTime());
		if (purchase === "purchased")
			await changeLocalScript({ entitlement: { tier: "pro", plan, expiresAt, adFreeUntil: null } });
		return purchase;
	},
	restore: sold,
	getEntitlement: sold,
};
