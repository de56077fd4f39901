// Invented replies in each feed's shape, with the faults that real feeds have.

export const KEYED_NUMBERS = {
	Update_Date: "2026-03-04 14:20:01",
	USD: { Type: "Currency", Change: 0.25, Buying: 43.1, Selling: 43.308 },
	EUR: { Type: "Currency", Change: 0, Buying: 50.2, Selling: 50.4 },
	GBP: { Type: "Currency", Change: -0.1, Buying: 57.5, Selling: 57.9 },
	JPY: { Type: "Currency", Change: 0, Buying: 0.00281, Selling: 0.00284 },
	SYP: { Type: "Currency", Change: 0, Buying: 0.0033, Selling: 0.0033 },
	BGN: { Type: "Currency", Change: 0, Buying: 25, Selling: 25.2 },
	ONS: { Type: "Gold", Change: -1, Buying: 0, Selling: 0 },
	CEYREKALTIN: { Type: "Gold", Change: 1, Buying: 9700.5, Selling: 9930.25 },
	YIA: { Type: "Gold", Change: 1, Buying: 5500, Selling: 5510 },
	GUMUS: { Type: "Gold", Change: 1, Buying: 79.9, Selling: 80 },
	GPL: { Type: "Platinum", Change: 1, Buying: 2200, Selling: 2230 },
	PAL: { Type: "Palladium", Change: 1, Buying: 1900, Selling: 1920 },
	XU100: { Type: "Gold", Change: -1.5, Selling: 11200.5 },
	BTC: { Type: "CryptoCurrency", Change: 0.5, USD_Price: 99500, TRY_Price: 4330800, Selling: 4330800 },
	PEPE: { Type: "CryptoCurrency", Change: 2, USD_Price: 1e-5, TRY_Price: 0.000303156, Selling: 0.000303156 },
};

export const KEYED_STRINGS = {
	Update_Date: "2026-03-04 14:20:01",
	USD: { Buying: "43,1000", Type: "Currency", Selling: "43,3080", Change: "%0,25" },
	ons: { Buying: "$4.020,10", Type: "Gold", Selling: "$4.021,30", Change: "%-0,20" },
	"gram-altin": { Buying: "5.598,40", Type: "Gold", Selling: "5.599,20", Change: "%-0,31" },
	"cumhuriyet-altini": { Buying: "37.100", Type: "Gold", Selling: "37.700", Change: "%0,10" },
	"22-ayar-bilezik": { Buying: "5.110,00", Type: "Gold", Selling: "5.116,50", Change: "%0,10" },
};

const dealerRow = (alis, satis, tarih = "04-03-2026 14:20:01") => ({ alis, satis, tarih, kapanis: alis });

export const DEALER = {
	meta: { tarih: "04-03-2026 14:20:01" },
	data: {
		USDTRY: dealerRow("43.1000", "43.3080"),
		ALTIN: dealerRow("5570.250", "5610.750"),
		KULCEALTIN: dealerRow(5560, 5620),
		CEYREK_YENI: dealerRow(9100, 9260),
		CEYREK_ESKI: dealerRow(9000, 9200),
		TEK_YENI: dealerRow(36300, 36900),
		AYAR14: dealerRow("3060.000", "4130.000"),
		DKKTRY: dealerRow(1.4, 6.6),
		SARTRY: dealerRow("11.350", "11.700", "03-03-2026 22:10:00"),
		PLATIN: dealerRow(46000, 51000),
		XPTUSD: dealerRow(1600, 1605),
		XAGUSD: dealerRow(57.4, 57.5),
		EURUSD: dealerRow(1.16, 1.17),
	},
};

export const BANK = `<?xml version="1.0" encoding="ISO-8859-9"?>
<Tarih_Date Tarih="04.03.2026" Date="03/04/2026">
	<Currency Kod="USD"><Unit>1</Unit><ForexBuying>43.1000</ForexBuying><ForexSelling>43.1777</ForexSelling></Currency>
	<Currency Kod="JPY"><Unit>100</Unit><Isim>JAPON YENÝ</Isim><ForexBuying>27.5012</ForexBuying><ForexSelling>27.6833</ForexSelling></Currency>
	<Currency Kod="XDR"><Unit>1</Unit><ForexBuying>59.1</ForexBuying><ForexSelling/></Currency>
</Tarih_Date>`;

export const boardOf = (rows) =>
	rows.map(([Kod, Alis, Satis]) => ({ Kod, Alis, Satis, GuncellenmeZamani: "04.03.2026 14:20:01" }));

export const EXCHANGE_TIME = Date.parse("2026-03-04T11:20:01Z");

export const EXCHANGE = {
	data: [
		{ pair: "BTCTRY", bid: 4_330_000, ask: 4_331_000, last: 4_330_500, dailyPercent: 3.5, timestamp: EXCHANGE_TIME },
		{ pair: "ETHUSDT", bid: 3000, ask: 3001, timestamp: EXCHANGE_TIME },
		{ pair: "EURTRY", bid: 50, ask: 51, timestamp: EXCHANGE_TIME },
		{ pair: "DOTTRY", bid: 0, ask: 0, last: 120, timestamp: EXCHANGE_TIME },
		{ pair: "UNITRY", bid: 250, ask: 251, timestamp: EXCHANGE_TIME - 90 * 86_400_000 },
	],
};

export const EURO_RATES = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="urn:example"><Cube><Cube time='2026-03-04'>
	<Cube currency='USD' rate='1.160'/><Cube currency='JPY' rate='180.00'/><Cube currency='TRY' rate='50.4000'/>
</Cube></Cube></gesmes:Envelope>`;
