import type { Instrument } from "./instrument";

const NAMES: [code: string, name: string, everydayNames?: string][] = [
	["BTC", "Bitcoin"],
	["ETH", "Ethereum"],
	["USDT", "Tether"],
	["BNB", "BNB"],
	["XRP", "XRP", "ripple"],
	["SOL", "Solana"],
	["USDC", "USD Coin"],
	["TRX", "TRON"],
	["DOGE", "Dogecoin"],
	["ADA", "Cardano"],
	["LINK", "Chainlink"],
	["XLM", "Stellar"],
	["BCH", "Bitcoin Cash"],
	["SUI", "Sui"],
	["AVAX", "Avalanche"],
	["HBAR", "Hedera"],
	["LTC", "Litecoin"],
	["SHIB", "Shiba Inu"],
	["DOT", "Polkadot"],
	["UNI", "Uniswap"],
	["AAVE", "Aave"],
	["PEPE", "Pepe"],
];

export const CRYPTO: Instrument[] = NAMES.map(([code, name, everydayNames]) => ({
	code,
	nameTr: name,
	nameEn: name,
	everydayNames,
	category: "crypto",
	quoteUnit: "TRY",
}));
