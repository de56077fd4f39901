import * as z from "zod/mini";
import { quoteSchema, type QuoteSnapshot, snapshotSchema } from "../api/quotes";
import { toBook } from "./book";

const envelopeSchema = z.extend(snapshotSchema, { quotes: z.array(z.unknown()) });

/** Keeps a reply's valid quotes, and drops bad or unknown ones singly. Null if none is valid. */
export const readSnapshot = (body: unknown): QuoteSnapshot | null => {
	const envelope = envelopeSchema.safeParse(body).data;
	const quotes = envelope?.quotes.flatMap((quote) => quoteSchema.safeParse(quote).data ?? []) ?? [];
	return envelope && quotes.length > 0 ? { ...envelope, quotes } : null;
};

const isSameKind = (one: QuoteSnapshot, other: QuoteSnapshot): boolean => !one.sample === !other.sample;

/** Whether a reply is older than the saved snapshot. A saved time in the future is ignored. */
export const isOlderThanSaved = (received: QuoteSnapshot, saved: QuoteSnapshot | null, now: number): boolean => {
	if (!saved || !isSameKind(saved, received)) return false;
	const savedAt = Date.parse(saved.fetchedAt);
	return Date.parse(received.fetchedAt) < savedAt && savedAt <= now;
};

/** An instrument that a reply lacks keeps its last-known quote. Sample and real quotes never mix. */
export const mergeSnapshots = (saved: QuoteSnapshot | null, received: QuoteSnapshot): QuoteSnapshot => {
	if (!saved || !isSameKind(saved, received)) return received;
	const book = toBook(received.quotes);
	return { ...received, quotes: [...received.quotes, ...saved.quotes.filter(({ code }) => !book[code])] };
};
