// Passwords as scrypt hashes, stored with their cost and salt.
import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import pLimit from "p-limit";

// Just over 32 MB a hash. The C library keeps smaller blocks in each thread, and returns these.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const MOST_BYTES = 64 * 1024 * 1024;
const KEY_BYTES = 32;

// Node has four threads for such work. At a shift change, two stay free for files and compression.
const twoAtATime = pLimit(2);

const derive = (password, salt, cost) =>
	twoAtATime(promisify(scrypt), password.normalize("NFKC"), salt, KEY_BYTES, {
		maxmem: MOST_BYTES,
		...cost,
	});

export async function hashPassword(password, cost = COST) {
	const salt = randomBytes(16).toString("base64url");
	const key = await derive(password, salt, cost);
	return ["scrypt", cost.N, cost.r, cost.p, salt, key.toString("base64url")].join("$");
}

export async function passwordMatches(password, stored) {
	const [, N, r, p, salt, key] = stored.split("$");
	const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
	return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}
