// Lint rules, and the one direction in which imports may run.
import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";
import { hermesRules } from "./scripts/hermesLint.js";
import { oneVariable } from "./scripts/oneVariableLint.js";

const zone = (target, from) => ({ target, from });
const client = (...folders) => folders.map((folder) => `client/${folder}`);
const FEATURE_PARTS = "client/components/!(screens)/**";

/** Each of the server's folders imports only from those before it. */
const SERVER_FOLDERS = [
	...["db", "auth", "http", "records", "companies", "stock"],
	...["production", "counts", "containers", "picking", "putaway", "recall"],
	...["actions", "refused", "reports", "files", "sync", "demo", "commands"],
].map((folder) => `server/${folder}`);

const ZONES = [
	...SERVER_FOLDERS.slice(0, -1).map((folder, index) =>
		zone(folder, SERVER_FOLDERS.slice(index + 1)),
	),
	zone("rules", ["client", "server"]),
	zone("server", "client"),
	zone(client("app", "components", "hooks", "services", "src"), "server"),
	zone("client/components", "client/app"),
	zone(FEATURE_PARTS, "client/components/screens"),
	zone("client/hooks", client("app", "components")),
	zone("client/src", client("app", "components", "hooks")),
	zone("client/services", client("app", "components", "hooks", "src")),
];

const WEDGE_BREAKERS = {
	name: "react-native",
	importNames: ["FlatList", "Modal", "Pressable", "ScrollView", "SectionList"],
	message: "It would take the scanner's focus or a tap. Use List, Dialog, Touchable or Scroll.",
};

export default [
	{
		ignores: [
			"client/dist*",
			"client/android",
			"client/ios",
			"client/.expo",
			"data",
			"test-results",
		],
	},
	js.configs.recommended,
	...expo,
	oneVariable,
	{
		files: ["**/*.{js,jsx,cjs}"],
		languageOptions: { globals: globals.node },
		rules: {
			eqeqeq: ["error", "always", { null: "ignore" }],
			"no-control-regex": "off",
			"no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
			"prefer-const": ["error", { destructuring: "all" }],
			"import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: ZONES }],
			// These parse every imported package, and the bundlers already fail on what they find.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{
		files: ["{client,rules}/**/*.{js,jsx}"],
		ignores: ["**/*.test.js", "client/test/**", "**/*.web.{js,jsx}"],
		rules: hermesRules,
	},
	{
		files: ["client/**/*.{js,jsx}"],
		ignores: ["client/components/ui/**"],
		rules: { "no-restricted-imports": ["error", { paths: [WEDGE_BREAKERS] }] },
	},
	{
		files: ["e2e/**", "bench/**", "test/drivers/**", "test/scenarios/**"],
		rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
	},
];
