// Passwords as scrypt hashes, stored with their cost and salt.
import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

const derive = (password, salt, cost) =>
	promisify(scrypt)(password.normalize("NFKC"), salt, KEY_BYTES, cost);

export async function hashPassword(password) {
	const salt = randomBytes(16).toString("base64url");
	const key = await derive(password, salt, COST);
	return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
}

export async function passwordMatches(password, stored) {
	const [, N, r, p, salt, key] = stored.split("$");
	const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
	return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}
