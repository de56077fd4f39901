// Named one by one, because `export *` would make the app load every module, and zod, before its first screen.
export { alarmsOverLimit, isAlarmMet, isSameCondition } from "./alarms/rules";
export { type Indicator, INDICATOR_INPUTS, indicatorsOf } from "./analysis/indicators";
export { type PeriodFigures, periodFigures } from "./analysis/period";
export {
	type GroupStatistics,
	INTENSITY_FLOORS,
	type MarketStatistics,
	marketStatistics,
	type Mover,
} from "./analysis/statistics";
export { WHAT_IF_RIVALS, whatIf, whatIfDateProblem } from "./analysis/whatIf";
export {
	type Alarm,
	alarmSchema,
	type Device,
	deviceSchema,
	type Direction,
	DIRECTIONS,
	MAX_ALARMS_KEPT,
	type Message,
	messageSchema,
	SUMMARY_CODES,
	deviceStateSchema,
} from "./api/alarms";
export {
	type ArchiveHealth,
	type FeedHealth,
	type Health,
	healthSchema,
	type Problem,
	problemSchema,
} from "./api/health";
export { historySchema, type PricePoint, type Range, RANGES } from "./api/history";
export {
	instantSchema,
	instrumentCodeSchema,
	type Quote,
	quoteSchema,
	type QuoteSnapshot,
	snapshotSchema,
} from "./api/quotes";
export { type DayRates, dayRatesSchema, RATE_SOURCES, type RateSource } from "./api/rates";
export {
	type Holding,
	HOLDING_KINDS,
	type HoldingKind,
	holdingSchema,
	kindOf,
	type Portfolio,
	portfolioOf,
	profitPercent,
	type Standing,
	positionOf,
} from "./assets/portfolio";
export {
	convert,
	exchange,
	exchangeRateOf,
	isSamePair,
	type Pair,
	pairChange,
	POPULAR_PAIRS,
	presetsFor,
	rateOf,
	reversed,
} from "./converter/convert";
export {
	awaitsOperand,
	EMPTY_ENTRY,
	type Entry,
	entryFigure,
	entryFromResult,
	entryOf,
	entrySchema,
	entryValue,
	isCalculation,
	isFigureKey,
	type Key,
	type KeyRefusal,
	KEYS,
	OPERATOR_SIGNS,
	pressKey,
	withAmount,
	withoutOperand,
	writeEntry,
} from "./converter/keypad";
export { typeCharacter, type Typing, typingOf } from "./converter/keyboard";
export { EXCHANGE_TAX, type Fee, withFee } from "./converter/fee";
export { findAmounts, type FoundAmount } from "./converter/findAmounts";
export {
	boardPair,
	DEAL_SIDES,
	type DealSide,
	judgeDeal,
	judgeOffer,
	marketRateOf,
	type OfferVerdict,
	DEAL_ON,
} from "./converter/offer";
export { pairHistory, pairLegs } from "./history/pairHistory";
export { DATE_ORDERS, type DateOrder, type DateReadings, readDate } from "./dates/read";
export {
	AD_BREAK,
	type Entitlement,
	entitlementSchema,
	FREE_ENTITLEMENT,
	LIMITS,
	type Plan,
	showsAds,
	type Tier,
	tierAt,
} from "./entitlement";
export { budgetGrams, planBudget, type Purchase } from "./gold/budget";
export {
	COIN_CODES,
	coinPremium,
	coinSchema,
	fineGrams,
	type GoldLot,
	type GoldTotal,
	goldTotal,
	goldValue,
	grossGrams,
	HALLMARKS,
	type Karat,
	KARAT_QUOTES,
	karatMarketValue,
	KARATS,
	karatSchema,
	pricedBy,
	roundTripCost,
	newDatedOf,
	type Jewelry,
	CASH_UNITS,
	netGrams,
} from "./gold/value";
export {
	categoryOf,
	codesIn,
	GROUPS,
	instrumentOf,
	INSTRUMENTS,
	isInstrument,
	isUnit,
	nameOf,
	UNIT_CODES,
	UNITS,
} from "./instruments/catalog";
export { CATEGORIES, type Category, type Instrument } from "./instruments/instrument";
export { COINS, GRAMS_PER_OUNCE, isOldDated, OLD_DATED } from "./instruments/metals";
export { lateStartOf, MAX_HISTORY_GAP, rangeStart, splitAtGaps } from "./history/ranges";
export { foldText, searchInstruments, searchPair } from "./instruments/search";
export { type Language, LANGUAGES } from "./language";
export { Exact, type ExactLike } from "./numbers/exact";
export {
	formatAmount,
	formatChange,
	formatGain,
	formatPercent,
	formatRate,
	MARKS,
	NO_FIGURE,
	roundAmount,
	shownSign,
	writeDecimal,
	formatListPrice,
} from "./numbers/format";
export {
	type AmountProblem,
	asTyped,
	type DecimalReading,
	type FieldRule,
	limitProblem,
	MAX_AMOUNT_LENGTH,
	MAX_DECIMALS,
	NO_AMOUNT,
	readAmount,
	readDecimal,
	readField,
	textIn,
	type TypedAmount,
	typedAmountSchema,
	writeUnambiguous,
} from "./numbers/read";
export {
	type Book,
	dailyChange,
	legsOf,
	liraPrice,
	quotesBehind,
	type Side,
	SIDES,
	spreadPercent,
	toBook,
} from "./prices/book";
export {
	CLOCK_TOLERANCE,
	freshnessOf,
	FROZEN_AFTER,
	isFrozen,
	isSnapshotFrozen,
	isStale,
	newestPriceAt,
	STALE_AFTER,
} from "./prices/freshness";
export { isSameMagnitude, MAX_TIMES_OFF } from "./prices/magnitude";
export {
	BULLETIN_TIME,
	type ClosedMarket,
	closedMarkets,
	isMarketOpen,
	nextBulletinAfter,
	wasOpenLongerThan,
	lastOpenAt,
} from "./prices/marketHours";
export { isOlderThanSaved, mergeSnapshots, readSnapshot } from "./prices/snapshot";
export {
	DAY,
	HOUR,
	isCalendarDate,
	isIstanbulWeekend,
	ISTANBUL_OFFSET,
	istanbulDate,
	istanbulMidnight,
	istanbulStartOf,
	MINUTE,
	pastDateProblem,
	SECOND,
	toIso,
	yearBefore,
	istanbulWeekday,
} from "./time";
export { fairRangeOf, type FairRange, judgeGoldOffer, dealValue, gapTo } from "./gold/fairRange";
export { type GoldLine, linesFrom, type GoldList, subtotalsOf, LIST_LIMITS, goldListSchema } from "./gold/lists";
export {
	type Workmanship,
	readWorkmanship,
	impliedWorkmanship,
	MILYEM_MEANINGS,
	WORKMANSHIP_UNITS,
	workmanshipCost,
} from "./gold/workmanship";
export { tradeIn } from "./gold/tradeIn";
export { type CsvCell, csvNumber, writeCsv } from "./csv";
export { groupBy } from "./groupBy";
