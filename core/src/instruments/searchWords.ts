import type { Category } from "./instrument";

// More words that a search finds an instrument by.

export const LIRA_RATES = ["USD", "EUR", "GBP", "GRA"];

export const CATEGORY_NAMES: Record<Category, string> = {
	currency: "döviz currency",
	gold: "altın gold",
	metal: "metal maden",
	index: "endeks borsa index",
	crypto: "kripto crypto",
};

/** Signs, and what jewellers say. */
export const OTHER_NAMES: Record<string, string> = {
	TRY: "₺",
	USD: "$ dolar",
	EUR: "€",
	GBP: "£",
	JPY: "¥",
	RUB: "₽",
	INR: "₹",
	BTC: "₿",
	XU100: "bist100",
	GRA: "24k 24ayar",
	HAS: "24 24k ayar 995 hurda scrap",
	AYAR22: "22ayar 916 hurda scrap",
	AYAR18: "18ayar 750 hurda scrap",
	AYAR14: "14ayar 585 hurda scrap",
};

/** Where the currency's own names don't give them. */
export const COUNTRIES: Record<string, string> = {
	TRY: "Türkiye Turkey",
	USD: "Amerika America USA United States",
	EUR: "Avrupa Almanya Germany Fransa France İtalya Italy İspanya Spain Hollanda Netherlands Yunanistan Greece Bulgaristan",
	GBP: "İngiltere Britanya Birleşik Krallık England Britain UK United Kingdom",
	CHF: "Switzerland",
	CAD: "Canada",
	RUB: "Rusya",
	AED: "Birleşik Arap Emirlikleri Dubai United Arab Emirates",
	DKK: "Denmark",
	SEK: "Sweden",
	NOK: "Norway",
	JPY: "Japonya",
	SAR: "Suudi Arabistan Arabia",
	INR: "Hindistan",
	MXN: "Mexico",
	HUF: "Macaristan Hungary",
	CZK: "Çekya Czechia",
	PLN: "Polonya Poland",
	RON: "Romanya",
	CNY: "China",
	ARS: "Argentina",
	BAM: "Bosna Hersek Bosnia Herzegovina",
	LBP: "Lebanon",
	MAD: "Morocco",
	MKD: "Makedonya",
	PHP: "Filipinler Philippines",
	THB: "Thailand",
	UAH: "Ukraine",
	GEL: "Gürcistan",
};
