import { Command } from "commander";
import manifest from "../../../package.json" with { type: "json" };
import { OperatorError } from "../errors";
import { feedsCommand } from "./feeds";
import { historyCommand } from "./history";
import { serveCommand } from "./serve";

const program = new Command("lira-tracker")
	.description(manifest.description)
	.version(manifest.version)
	.addCommand(serveCommand)
	.addCommand(feedsCommand)
	.addCommand(historyCommand);

try {
	await program.parseAsync();
} catch (error) {
	if (!(error instanceof OperatorError)) throw error;
	console.error(error.message);
	process.exitCode = 1;
}
