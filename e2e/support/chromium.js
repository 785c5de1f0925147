// Finds the system's Chromium. CHROMIUM_PATH names another.
import { existsSync } from "node:fs";
import path from "node:path";

export const PHONE = { width: 360, height: 740 };
export const TABLET = { width: 1024, height: 768 };

const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
	process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
);
const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);

export const launchOptions = {
	executablePath,
	args: ["--disable-gpu", "--disable-quic", "--disable-sync"],
};
