import { Exact } from "@lira/core";

export interface Prices {
	buy: number;
	sell: number;
}

/** Why a price is not believed. */
export interface Rejection {
	reason: string;
	/** The power of ten that would correct the price. */
	scale?: number;
}

export const isPrice = (value: number | null | undefined): value is number =>
	typeof value === "number" && value >= 1e-12 && value < 1e15;

/** A figure for a reason, without an exponent. */
export const show = (value: number, digits: number = 6): string =>
	Exact.of(Exact.of(value).toNumber(digits)).toString();

/** Rounded, so that a float's error doesn't tip a price that is exactly at a limit. */
export const percentApart = (price: number, reference: number): number =>
	Math.round(Math.abs(price / reference - 1) * 1e11) / 1e9;
