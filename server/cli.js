#!/usr/bin/env node
// The command line.
import { Command, InvalidArgumentError, Option } from "commander";
import { version } from "./app.js";
import { addCompany, resetMemberPassword } from "./commands/accounts.js";
import { backup, restore } from "./commands/backup.js";
import { serve } from "./commands/serve.js";
import { verify } from "./commands/verify.js";

const program = new Command("warehouse-scanning").version(version);

/** An option that was typed wins over the other one's environment variable. */
function chooseDatabase(called) {
	const typed = (name) => called.getOptionValueSource(name) === "cli";
	if (typed("data") && typed("databaseUrl"))
		throw new Error("Give --data or --database-url, not both");
	if (typed("data")) called.setOptionValue("databaseUrl", undefined);
	const { data, databaseUrl } = called.opts();
	if ((databaseUrl || typed("databaseUrl")) && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
		throw new Error("The database URL must start with postgres://");
	}
	if (!databaseUrl && !data) throw new Error("The data folder's name is empty");
}

const command = (parent, name, description) =>
	parent
		.command(name)
		.description(description)
		.addOption(
			new Option("--data <dir>", "the embedded database's folder")
				.env("DATA_DIR")
				.default("./data"),
		)
		.addOption(new Option("--database-url <url>", "use PostgreSQL instead").env("DATABASE_URL"))
		.hook("preAction", chooseDatabase);

const accountCommand = (...definition) =>
	command(...definition)
		.requiredOption("--server-name <name>", "the name that people type before signing in")
		.requiredOption("--email <email>", "the account's e-mail")
		.requiredOption("--password-stdin", "read the account's new password from standard input");

function portNumber(value) {
	if (!/^\d+$/.test(value) || Number(value) > 65_535) throw new InvalidArgumentError("Not a port.");
	return Number(value);
}

command(program, "serve", "migrate, then serve the API and the web client")
	.option("--port <port>", "the port to listen on", portNumber, 3000)
	.option("--host <host>", "the address to listen on", "127.0.0.1")
	.option("--tls-cert <file>", "serve HTTPS with this PEM certificate chain")
	.option("--tls-key <file>", "the certificate's PEM private key")
	.option("--trust-proxy <addresses>", "believe X-Forwarded-For from these addresses or ranges")
	.option("--backup-dir <dir>", "where the daily backups go (default: backups in the data folder)")
	.option("--demo", "take demo requests even when a real company exists")
	.addOption(
		new Option("--log-level <level>", "debug adds a line for every request")
			.choices(["debug", "info", "warn", "error", "silent"])
			.default("info"),
	)
	.action(serve);

const company = program.command("company").description("manage companies");
accountCommand(company, "create", "create an empty company and its first supervisor")
	.requiredOption("--name <name>", "the company's name")
	.option("--time-zone <zone>", "such as Europe/Berlin (default: this machine's)")
	.action(addCompany);

const user = program.command("user").description("manage accounts");
accountCommand(user, "reset-password", "set a new password for someone who is locked out").action(
	resetMemberPassword,
);

command(program, "backup <file>", "copy the embedded database, also while it serves").action(
	backup,
);
command(program, "restore <file>", "fill a new data folder from a backup").action(restore);
command(program, "verify", "check that every balance equals the sum of its movements").action(
	verify,
);

try {
	await program.parseAsync();
} catch (error) {
	// A refused connection to a name with several addresses has a code and no message.
	program.error(`error: ${error.message || error.code}`);
}
