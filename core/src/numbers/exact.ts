import Big from "big.js";

export type ExactLike = Exact | number | string;
export type Rounding = "halfUp" | "down";

// A constructor of our own, because division reads its precision from the constructor.
const Decimal = Big();
const ONE = new Decimal(1);

/**
 * A ratio of two decimals. Division is put off until a figure is rounded for display, so that
 * 100 ÷ 3 × 3 is 100 and nothing is ever rounded twice.
 */
export class Exact {
	static readonly ZERO: Exact = Exact.of(0);

	private constructor(
		private readonly top: Big,
		/** Always above zero. */
		private readonly bottom: Big,
	) {}

	/** Takes a number, a plain decimal such as "12.5", or what `toString` returned. */
	static of(value: ExactLike): Exact {
		if (value instanceof Exact) return value;
		const [top = "", bottom] = String(value).split("/");
		const whole = new Exact(new Decimal(top), ONE);
		return bottom === undefined ? whole : whole.over(bottom);
	}

	static sum(values: readonly Exact[]): Exact {
		// Adding like denominators first keeps a long sum's denominator short.
		const byBottom = new Map<string, Exact>();
		for (const value of values) {
			const key = value.bottom.toString();
			byBottom.set(key, byBottom.get(key)?.plus(value) ?? value);
		}
		return [...byBottom.values()].reduce((total, value) => total.plus(value), Exact.ZERO);
	}

	/** The sum of the figures that are known. Null if none is. */
	static sumOfKnown(values: readonly (Exact | null)[]): Exact | null {
		const known = values.filter((value) => value !== null);
		return known.length > 0 ? Exact.sum(known) : null;
	}

	plus(addend: ExactLike): Exact {
		const other = Exact.of(addend);
		if (this.bottom.eq(other.bottom)) return new Exact(this.top.plus(other.top), this.bottom);
		const top = this.top.times(other.bottom).plus(other.top.times(this.bottom));
		return new Exact(top, this.bottom.times(other.bottom));
	}

	minus(subtrahend: ExactLike): Exact {
		return this.plus(Exact.of(subtrahend).times(-1));
	}

	times(factor: ExactLike): Exact {
		const other = Exact.of(factor);
		return new Exact(this.top.times(other.top), this.bottom.times(other.bottom));
	}

	over(divisor: ExactLike): Exact {
		const other = Exact.of(divisor);
		if (other.sign === 0) throw new RangeError("Division by zero");
		return new Exact(this.top.times(other.bottom).times(other.sign), this.bottom.times(other.top.abs()));
	}

	abs(): Exact {
		return new Exact(this.top.abs(), this.bottom);
	}

	get sign(): -1 | 0 | 1 {
		return this.top.cmp(0);
	}

	compare(other: ExactLike): -1 | 0 | 1 {
		return this.minus(other).sign;
	}

	/** The power of ten of the first significant digit: 2 for 345, and -2 for 0.025. */
	get magnitude(): number {
		if (this.sign === 0) return 0;
		const guess = this.top.e - this.bottom.e;
		return this.top.abs().lt(this.bottom.times(`1e${guess}`)) ? guess - 1 : guess;
	}

	/** A plain decimal without trailing zeros, an exponent or a negative zero. */
	round(places: number, rounding: Rounding = "halfUp"): string {
		Decimal.DP = places;
		Decimal.RM = rounding === "down" ? Decimal.roundDown : Decimal.roundHalfUp;
		const rounded = this.top.div(this.bottom);
		return rounded.eq(0) ? "0" : rounded.toFixed();
	}

	/** For JSON and for drawing, never for further arithmetic on money. */
	toNumber(significantDigits: number = 15): number {
		return Number(this.round(Math.max(0, significantDigits - 1 - this.magnitude)));
	}

	/** A lossless form that `Exact.of` reads back. */
	toString(): string {
		return this.bottom.eq(1) ? this.top.toFixed() : `${this.top.toFixed()}/${this.bottom.toFixed()}`;
	}
}

/** How far `value` is above `base`, in percent of `base`. */
export const percentChange = (value: ExactLike, base: ExactLike): Exact =>
	Exact.of(value).minus(base).over(base).times(100);
