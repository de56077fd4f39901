import { istanbulDate } from "../time";

// Law 2429's days, as MM-DD.
const CLOSED_EVERY_YEAR = ["01-01", "04-23", "05-01", "05-19", "07-15", "08-30", "10-29"];
const HALF_EVERY_YEAR = ["10-28"];

// The two religious feasts follow the moon, so each year needs its row. Past the last, a closed market shows its age.
const FEASTS: Record<string, { closed: string[]; half: string[] }> = {
	2026: { closed: ["03-20", "03-21", "03-22", "05-27", "05-28", "05-29", "05-30"], half: ["03-19", "05-26"] },
	2027: { closed: ["03-09", "03-10", "03-11", "05-16", "05-17", "05-18", "05-19"], half: ["03-08", "05-15"] },
	2028: { closed: ["02-26", "02-27", "02-28", "05-05", "05-06", "05-07", "05-08"], half: ["02-25", "05-04"] },
};

/** Whether Istanbul's day is a public holiday, or the half day before one. Null on any other day. */
export const holidayAt = (at: number): "closed" | "half" | null => {
	const date = istanbulDate(at);
	const [feasts, day] = [FEASTS[date.slice(0, 4)], date.slice(5)];
	if (CLOSED_EVERY_YEAR.includes(day) || feasts?.closed.includes(day)) return "closed";
	return HALF_EVERY_YEAR.includes(day) || feasts?.half.includes(day) ? "half" : null;
};
