// Remembers what a step was last run on, so that it runs again only when that changes.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

const GENERATED = /^(\..*|node_modules|dist|dist-native|android|ios|test)$/;

export function filesIn(entry, passOver = GENERATED) {
	if (!statSync(entry).isDirectory()) return [entry];
	const names = readdirSync(entry).filter((name) => !passOver.test(name));
	return names.sort().flatMap((name) => filesIn(path.join(entry, name), passOver));
}

export function stampOf(entries) {
	const hash = createHash("sha256");
	for (const file of entries.flatMap((entry) => filesIn(path.join(ROOT, entry)))) {
		hash.update(path.relative(ROOT, file)).update(readFileSync(file));
	}
	return hash.digest("hex");
}

export const hasStamp = (file, stamp) => existsSync(file) && readFileSync(file, "utf8") === stamp;
