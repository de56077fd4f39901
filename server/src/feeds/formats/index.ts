import type { FeedFormat } from "../reply";
import { readBankXml } from "./bankXml";
import { readDealerJson } from "./dealerJson";
import { readKeyedJson } from "./keyedJson";
import { readSnapshotJson } from "./snapshot";

export const FORMAT_NAMES = ["snapshot", "keyed-json", "dealer-json", "bank-xml"] as const;
type FormatName = (typeof FORMAT_NAMES)[number];

export const FORMATS: Record<FormatName, FeedFormat> = {
	snapshot: readSnapshotJson,
	"keyed-json": readKeyedJson,
	"dealer-json": readDealerJson,
	"bank-xml": readBankXml,
};
