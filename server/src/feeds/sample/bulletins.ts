import { sampleBuy, sampleSell } from "./prices";

const BULLETIN_CODES = "USD AUD DKK EUR GBP CHF SEK CAD KWD NOK SAR JPY RON RUB CNY PKR QAR KRW AZN AED".split(" ");

/** The sample market's bulletin that is published at `at`. */
export const sampleBulletin = (at: number): { code: string; buy: number; sell: number }[] =>
	BULLETIN_CODES.map((code) => ({ code, buy: sampleBuy(code, at), sell: sampleSell(code, at) }));
