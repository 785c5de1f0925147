// The app's tests run once as Android and once as iOS.
const path = require("node:path");

const project = (platform) => ({
	preset: `jest-expo/${platform}`,
	displayName: platform,
	testMatch: ["<rootDir>/test/*.test.js"],
	setupFilesAfterEnv: ["<rootDir>/test/support/hardware.js"],
	// Requests go out through Node, since Jest has no phone network stack.
	moduleNameMapper: {
		"^axios$": require.resolve("axios"),
		"^socket.io-client$": require.resolve("socket.io-client"),
	},
	transform: {
		"\\.[jt]sx?$": [
			"babel-jest",
			{
				configFile: path.join(__dirname, "babel.config.cjs"),
				caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
			},
		],
	},
});

module.exports = { projects: ["android", "ios"].map(project), testTimeout: 180_000, maxWorkers: 2 };
