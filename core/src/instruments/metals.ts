import type { Instrument } from "./instrument";

export const GRAMS_PER_OUNCE = 31.1035;
const COIN_PURITY = 0.9166;

const gold = (
	code: string,
	nameTr: string,
	nameEn: string,
	goldGrams: number,
	purity: number,
	everydayNames?: string,
): Instrument => ({ code, nameTr, nameEn, everydayNames, category: "gold", quoteUnit: "TRY", goldGrams, purity });

export const COINS: Instrument[] = [
	gold("CEYREK", "Çeyrek Altın", "Quarter Gold Coin", 1.754, COIN_PURITY, "ziynet"),
	gold("YARIM", "Yarım Altın", "Half Gold Coin", 3.508, COIN_PURITY, "ziynet"),
	gold("TAM", "Tam Altın", "Full Gold Coin", 7.016, COIN_PURITY, "ziynet teklik"),
	gold("CUMHURIYET", "Cumhuriyet Altını", "Republic Gold Coin", 7.216, COIN_PURITY),
	gold("ATA", "Ata Altın", "Ata Gold Coin", 7.216, COIN_PURITY, "ata lira"),
	gold("RESAT", "Reşat Altın", "Reşat Gold Coin", 7.216, COIN_PURITY),
	gold("HAMIT", "Hamit Altın", "Hamit Gold Coin", 7.216, COIN_PURITY),
	gold("IKIBUCUK", "İkibuçuk Altın", "2.5x Gold Coin", 17.54, COIN_PURITY, "iki buçuk ikibuçukluk"),
	gold("GREMSE", "Gremse Altın", "Gremse Gold Coin", 17.54, COIN_PURITY, "gremese"),
	gold("BESLI", "Beşli Altın", "5x Gold Coin", 36.08, COIN_PURITY, "beşi bir yerde beşibiryerde beşlik"),
];

/** The old-dated coin of each new one that has one. Dealers pay a little less for it, and few feeds quote it. */
export const OLD_DATED: Readonly<Record<string, string>> = {
	CEYREK: "CEYREK_ESKI",
	YARIM: "YARIM_ESKI",
	TAM: "TAM_ESKI",
	ATA: "ATA_ESKI",
	GREMSE: "GREMSE_ESKI",
	BESLI: "BESLI_ESKI",
};

export const isOldDated = (code: string): boolean => Object.values(OLD_DATED).includes(code);

const withOldDated = (coin: Instrument): Instrument[] => {
	const code = OLD_DATED[coin.code];
	return code ? [coin, { ...coin, code, nameTr: `Eski ${coin.nameTr}`, nameEn: `Old-dated ${coin.nameEn}` }] : [coin];
};

export const GOLD: Instrument[] = [
	gold("GRA", "Gram Altın", "Gram Gold", 1, 1, "külçe 24 ayar bullion"),
	gold("HAS", "Has Altın", "Pure Gold", 1, 0.995, "saf fine"),
	...COINS.flatMap(withOldDated),
	gold("AYAR22", "22 Ayar Bilezik", "22K Gold Bracelet", 1, 0.916, "altın karat"),
	gold("AYAR18", "18 Ayar Altın", "18K Gold", 1, 0.75, "karat"),
	gold("AYAR14", "14 Ayar Altın", "14K Gold", 1, 0.585, "karat"),
	{ ...gold("ONS", "Ons Altın", "Gold Ounce", GRAMS_PER_OUNCE, 1, "xau"), quoteUnit: "USD" },
];

export const METALS_AND_INDEX: Instrument[] = [
	{ code: "GUMUS", nameTr: "Gram Gümüş", nameEn: "Gram Silver", category: "metal", quoteUnit: "TRY" },
	{ code: "XAG", nameTr: "Ons Gümüş", nameEn: "Silver Ounce", category: "metal", quoteUnit: "USD" },
	{ code: "PLATIN", nameTr: "Gram Platin", nameEn: "Gram Platinum", category: "metal", quoteUnit: "TRY" },
	{ code: "PALADYUM", nameTr: "Gram Paladyum", nameEn: "Gram Palladium", category: "metal", quoteUnit: "TRY" },
	{
		code: "XU100",
		nameTr: "BIST 100",
		nameEn: "BIST 100",
		everydayNames: "borsa istanbul endeks index",
		category: "index",
		quoteUnit: "TRY",
	},
];
