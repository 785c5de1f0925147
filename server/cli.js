#!/usr/bin/env node
// The command line.
import { text } from "node:stream/consumers";
import { Command, InvalidArgumentError, Option } from "commander";
import { companySchema } from "../rules/schemas/access.js";
import { version } from "./app.js";
import { serve } from "./commands/serve.js";
import { createCompany } from "./companies/companies.js";
import { openDatabase } from "./db/open.js";
import { parseInput } from "./http/validation.js";
import { findImbalances } from "./stock/verify.js";

const program = new Command("warehouse-scanning").version(version);

const command = (parent, name, description) =>
	parent
		.command(name)
		.description(description)
		.addOption(
			new Option("--data <dir>", "the embedded database's folder")
				.env("DATA_DIR")
				.default("./data"),
		);

function portNumber(value) {
	if (!/^\d+$/.test(value) || Number(value) > 65_535) throw new InvalidArgumentError("Not a port.");
	return Number(value);
}

const withDatabase = (run) => async (options) => {
	const db = await openDatabase(options);
	try {
		await run(db, options);
	} finally {
		await db.destroy();
	}
};

const readPassword = async () => (await text(process.stdin)).replace(/\r?\n$/, "");

command(program, "serve", "migrate, then serve the API and the web client")
	.option("--port <port>", "the port to listen on", portNumber, 3000)
	.option("--host <host>", "the address to listen on", "127.0.0.1")
	.option("--demo", "take demo requests even when a real company exists")
	.action(serve);

command(program.command("company"), "create", "create an empty company and its first supervisor")
	.requiredOption("--server-name <name>", "the name that people type before signing in")
	.requiredOption("--name <name>", "the company's name")
	.requiredOption("--email <email>", "the supervisor's e-mail")
	.requiredOption("--password-stdin", "read the supervisor's password from standard input")
	.option("--time-zone <zone>", "such as Europe/Berlin (default: this machine's)")
	.action(
		withDatabase(async (db, options) => {
			const details = parseInput(companySchema, { ...options, password: await readPassword() });
			const { company } = await createCompany(db, details);
			console.log(`Created ${company.name}. Its server name is ${company.serverName}.`);
		}),
	);

command(program, "verify", "check that every balance equals the sum of its movements").action(
	withDatabase(async (db) => {
		const faults = await findImbalances(db);
		for (const { id, sku, balance, movements } of faults) {
			console.error(`${sku}, stock line ${id}: balance ${balance}, movements ${movements}`);
		}
		if (faults.length > 0) process.exitCode = 1;
		else console.log("Every balance equals the sum of its movements.");
	}),
);

try {
	await program.parseAsync();
} catch (error) {
	program.error(`error: ${error.message}`);
}
