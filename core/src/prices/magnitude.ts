import { Exact, type ExactLike } from "../numbers/exact";

export const MAX_TIMES_OFF = 5;

/** Whether neither figure is over MAX_TIMES_OFF times the other. A wider gap suggests a wrong unit or scale. */
export const isSameMagnitude = (figure: ExactLike, reference: ExactLike): boolean => {
	const [one, other] = [Exact.of(figure), Exact.of(reference)];
	return one.compare(other.times(MAX_TIMES_OFF)) <= 0 && other.compare(one.times(MAX_TIMES_OFF)) <= 0;
};
