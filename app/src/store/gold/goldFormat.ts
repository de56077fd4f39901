import {
	coinSchema,
	DEAL_SIDES,
	type GoldList,
	goldListSchema,
	karatSchema,
	MILYEM_MEANINGS,
	NO_AMOUNT,
	type Side,
	SIDES,
	typedAmountSchema,
	WORKMANSHIP_UNITS,
} from "@lira/core";
import * as z from "zod/mini";
import { newId } from "@/modules/platform/ids";
import type { StoredFormat } from "../persistence/storedFormat";

export const GOLD_MODES = ["jewelry", "coins", "budget", "trade", "list"] as const;

const formSchema = z.object({
	mode: z.enum(GOLD_MODES),
	karat: karatSchema,
	grams: typedAmountSchema,
	stones: typedAmountSchema,
	workmanship: typedAmountSchema,
	workmanshipUnit: z.enum(WORKMANSHIP_UNITS),
	milyemMeaning: z.nullable(z.enum(MILYEM_MEANINGS)),
	coin: coinSchema,
	count: typedAmountSchema,
	budget: typedAmountSchema,
	listId: z.string(),
	/** The side that the offers were typed on. Null is the price basis in Settings. */
	offerSide: z.nullable(z.enum(SIDES)),
	jewelryOffer: typedAmountSchema,
	coinsOffer: typedAmountSchema,
	listOffer: typedAmountSchema,
	tradeOffer: typedAmountSchema,
	/** Null lets the values say who pays. */
	tradeSide: z.nullable(z.enum(DEAL_SIDES)),
});
export type GoldForm = z.infer<typeof formSchema>;

const schema = z.object({
	form: formSchema,
	lists: z.array(goldListSchema),
	given: goldListSchema,
	taken: goldListSchema,
});

export interface GoldState extends z.infer<typeof schema> {
	/** Not stored, so that each start follows the price basis in Settings. */
	side?: Side;
}

export const FIRST_LIST: GoldList = { id: "first", name: null, lines: [] };

export const GOLD_DEFAULTS: GoldState = {
	form: {
		mode: "jewelry",
		karat: 22,
		grams: { text: "10", language: "en" },
		stones: NO_AMOUNT,
		workmanship: NO_AMOUNT,
		workmanshipUnit: "lira",
		milyemMeaning: null,
		coin: "CEYREK",
		count: { text: "1", language: "en" },
		budget: { text: "50000", language: "en" },
		listId: FIRST_LIST.id,
		offerSide: null,
		jewelryOffer: NO_AMOUNT,
		coinsOffer: NO_AMOUNT,
		listOffer: NO_AMOUNT,
		tradeOffer: NO_AMOUNT,
		tradeSide: null,
	},
	lists: [FIRST_LIST],
	given: { ...FIRST_LIST, id: "given" },
	taken: { ...FIRST_LIST, id: "taken" },
};

const firstVersion = z.object({ form: z.catch(z.looseObject({}), {}), lines: z.array(z.unknown()) });

/** Version 1 had one list, without names. */
const nameTheList = (older: unknown): unknown => {
	const { form, lines } = firstVersion.parse(older);
	return {
		...GOLD_DEFAULTS,
		form: { ...GOLD_DEFAULTS.form, ...form, offerSide: form.side ?? null },
		lists: [{ ...FIRST_LIST, lines: lines.map((lot) => ({ id: newId(), lot })) }],
	};
};

export const goldFormat: StoredFormat<GoldState> = { key: "gold", schema, migrations: [nameTheList] };
