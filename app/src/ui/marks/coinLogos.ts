import AAVE from "@web3icons/core/svgs/tokens/background/AAVE.svg.js";
import ADA from "@web3icons/core/svgs/tokens/background/ADA.svg.js";
import AVAX from "@web3icons/core/svgs/tokens/background/AVAX.svg.js";
import BCH from "@web3icons/core/svgs/tokens/background/BCH.svg.js";
import BNB from "@web3icons/core/svgs/tokens/background/BNB.svg.js";
import BTC from "@web3icons/core/svgs/tokens/background/BTC.svg.js";
import DOGE from "@web3icons/core/svgs/tokens/background/DOGE.svg.js";
import DOT from "@web3icons/core/svgs/tokens/background/DOT.svg.js";
import ETH from "@web3icons/core/svgs/tokens/background/ETH.svg.js";
import HBAR from "@web3icons/core/svgs/tokens/background/HBAR.svg.js";
import LINK from "@web3icons/core/svgs/tokens/background/LINK.svg.js";
import LTC from "@web3icons/core/svgs/tokens/background/LTC.svg.js";
import PEPE from "@web3icons/core/svgs/tokens/background/PEPE.svg.js";
import SHIB from "@web3icons/core/svgs/tokens/background/SHIB.svg.js";
import SOL from "@web3icons/core/svgs/tokens/background/SOL.svg.js";
import SUI from "@web3icons/core/svgs/tokens/background/SUI.svg.js";
import TRX from "@web3icons/core/svgs/tokens/background/TRX.svg.js";
import UNI from "@web3icons/core/svgs/tokens/background/UNI.svg.js";
import USDC from "@web3icons/core/svgs/tokens/background/USDC.svg.js";
import USDT from "@web3icons/core/svgs/tokens/background/USDT.svg.js";
import XLM from "@web3icons/core/svgs/tokens/background/XLM.svg.js";
import XRP from "@web3icons/core/svgs/tokens/background/XRP.svg.js";

export const COIN_LOGOS: Record<string, string> = {
	AAVE,
	ADA,
	AVAX,
	BCH,
	BNB,
	BTC,
	DOGE,
	DOT,
	ETH,
	HBAR,
	LINK,
	LTC,
	PEPE,
	SHIB,
	SOL,
	SUI,
	TRX,
	UNI,
	USDC,
	USDT,
	XLM,
	XRP,
};
