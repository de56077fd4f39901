import { XMLParser } from "fast-xml-parser";
import { FeedError } from "../reply";
import type { Reply } from "./adapter";
import { fieldsOf } from "./values";

const xmlParser = new XMLParser({
	ignoreAttributes: false,
	ignorePiTags: true,
	removeNSPrefix: true,
	parseTagValue: false,
	processEntities: false,
});

const parseXml = (text: string): Reply => {
	if (/<(!doctype html|html|head|body)[\s>]/i.test(text.slice(0, 1000)))
		throw new FeedError("the reply is an HTML page, not a feed's JSON or XML");
	try {
		return { xml: fieldsOf(xmlParser.parse(text, true)) };
	} catch {
		throw new FeedError("the reply is not whole XML");
	}
};

const describeText = (text: string): string => {
	if (/^[[{]/.test(text)) return "is not whole JSON";
	return /^.*[,;\t].*\r?\n.*[,;\t]/.test(text.slice(0, 1000))
		? 'looks like CSV, which only "history import" reads'
		: "is neither JSON nor XML";
};

export const parseReply = (reply: string): Reply => {
	const text = reply.trimStart();
	if (text.startsWith("<")) return parseXml(text);
	try {
		return { json: JSON.parse(text) };
	} catch {
		throw new FeedError(`the reply ${describeText(text)}`);
	}
};
