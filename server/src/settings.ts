import envPaths from "env-paths";
import * as z from "zod";
import { OperatorError } from "./errors";

const PORT_RULE = "must be a whole number from 0 to 65535";

const environmentSchema = z.object({
	PORT: z.string().regex(/^\d+$/, PORT_RULE).transform(Number).pipe(z.number().max(65535, PORT_RULE)).default(3000),
	HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], "must be an IP address or a host name").default("127.0.0.1"),
	DATA_DIR: z.string().default(envPaths("lira-tracker", { suffix: "" }).data),
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, "must start with postgres://")
		.optional(),
	FEEDS: z.string().optional(),
	TRUST_PROXY: z.string().optional(),
	LOG_LEVEL: z
		.string()
		.toLowerCase()
		.pipe(z.enum(["debug", "info", "warn", "error", "silent"], "must be debug, info, warn, error or silent"))
		.default("info"),
});

export type Settings = z.infer<typeof environmentSchema>;

export const readSettings = (environment: Record<string, string | undefined>): Settings => {
	// An empty variable counts as unset, as it does in most env files.
	const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
	const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
	if (error)
		throw new OperatorError(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join("\n"));
	return data;
};
