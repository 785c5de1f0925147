// Stands in for the two phone modules that the stores import, and is the hook that resolves them.
import path from "node:path";

const PHONE_MODULES = ["react-native", "@react-native-async-storage/async-storage"];

export const Platform = { OS: "android" };

/** AsyncStorage, whose methods a test fills in. */
export default {};

export function resolve(specifier, context, next) {
	if (PHONE_MODULES.includes(specifier)) return next(import.meta.url, context);
	const needsEnding = specifier.startsWith(".") && !path.extname(specifier);
	return next(needsEnding ? `${specifier}.js` : specifier, context);
}
