// The native projects that `expo prebuild` generates from client/app.json. It needs no SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { ROOT } from "../../scripts/stamps.js";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const copy = mkdtempSync(path.join(tmpdir(), "warehouse-prebuild-"));
after(() => rmSync(copy, { recursive: true }));
const generated = (file) => path.join(copy, file);
const textOf = (file) => readFileSync(generated(file), "utf8");

for (const entry of ["app.json", "package.json", "assets", "plugins"]) {
	cpSync(path.join(ROOT, "client", entry), generated(entry), { recursive: true });
}
symlinkSync(path.join(ROOT, "node_modules"), generated("node_modules"), "junction");
execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
	cwd: copy,
	env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	stdio: "pipe",
});

const ANDROID = "android/app/src/main";
const IOS = "ios/WarehouseScanning";

const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
	generated(`${ANDROID}/AndroidManifest.xml`),
);
const gradle = Object.fromEntries(
	AndroidConfig.Properties.parsePropertiesFile(textOf("android/gradle.properties")).map(
		({ key, value }) => [key, value],
	),
);
const info = plist.parse(textOf(`${IOS}/Info.plist`));

/** A `removed` permission is also kept out of the app when a library asks for it. */
const permissions = ({ removed }) =>
	manifest["uses-permission"]
		.filter(({ $ }) => ($["tools:node"] === "remove") === removed)
		.map(({ $ }) => $["android:name"].replace("android.permission.", ""))
		.sort();

test("Android asks for the camera, and never for the microphone, storage or overlays", () => {
	assert.deepEqual(permissions({ removed: false }), [
		"CAMERA",
		"INTERNET",
		"MODIFY_AUDIO_SETTINGS",
		"VIBRATE",
	]);
	assert.deepEqual(permissions({ removed: true }), [
		"READ_EXTERNAL_STORAGE",
		"RECORD_AUDIO",
		"SYSTEM_ALERT_WINDOW",
		"WRITE_EXTERNAL_STORAGE",
	]);
	assert.equal(manifest.application[0].service, undefined);
});

test("Android reaches a plain-HTTP server on the plant's network", () => {
	assert.equal(manifest.application[0].$["android:usesCleartextTraffic"], "true");
	// From target 37 on, the app must declare ACCESS_LOCAL_NETWORK and ask the user for it.
	assert.equal(gradle["android.targetSdkVersion"], "36");
});

test("Android has room for the working set, and keeps tokens and queues out of backups", () => {
	assert.equal(gradle.AsyncStorage_db_size_in_MB, "512");
	assert.equal(manifest.application[0].$["android:allowBackup"], "false");
});

test("Android needs no camera, rotates, and does not restart when a scanner connects", () => {
	const required = manifest["uses-feature"].map(({ $ }) => $["android:required"]);
	assert.deepEqual(required, ["false", "false"]);
	const [{ $: activity }] = manifest.application[0].activity;
	assert.equal(activity["android:screenOrientation"], "unspecified");
	const handled = activity["android:configChanges"].split("|");
	for (const change of ["keyboard", "keyboardHidden", "navigation"]) {
		assert.ok(handled.includes(change), change);
	}
});

test("iOS asks for the camera and the local network only, and allows plain HTTP", () => {
	const asked = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
	assert.deepEqual(asked.sort(), ["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"]);
	assert.equal(info.UIBackgroundModes, undefined);
	// Beside NSAllowsLocalNetworking, iOS would ignore this key.
	assert.deepEqual({ ...info.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: true });
});

test("both apps have their name, identifier, version, icon and splash", () => {
	const { version } = require("../../package.json");
	assert.match(textOf(`${ANDROID}/res/values/strings.xml`), /"app_name">Warehouse Scanning</);
	assert.match(textOf("android/app/build.gradle"), /applicationId 'app\.warehousescanning'/);
	assert.ok(textOf("android/app/build.gradle").includes(`versionName "${version}"`));
	assert.match(textOf(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome/);
	assert.ok(
		readdirSync(generated(`${ANDROID}/res/drawable-xxhdpi`)).includes("splashscreen_logo.png"),
	);

	assert.equal(info.CFBundleDisplayName, "Warehouse Scanning");
	assert.equal(info.CFBundleShortVersionString, version);
	assert.match(textOf(`${IOS}.xcodeproj/project.pbxproj`), /IDENTIFIER = "?app\.warehousescanning/);
	assert.match(textOf(`${IOS}/Images.xcassets/AppIcon.appiconset/Contents.json`), /\.png/);
	assert.match(textOf(`${IOS}/SplashScreen.storyboard`), /image="SplashScreenLogo"/);
});
