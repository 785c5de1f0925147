// What the Android project needs for warehouse handhelds, beyond what app.json can say.
const { AndroidConfig, withAndroidManifest, withGradleProperties } = require("expo/config-plugins");

/** AsyncStorage stops at 6 MB unless told. A shared device keeps a working set for each user. */
const STORAGE_MB = 512;

const withRoomyStorage = (config) =>
	withGradleProperties(config, (mod) => {
		mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			mod.modResults,
			"AsyncStorage_db_size_in_MB",
			String(STORAGE_MB),
		);
		return mod;
	});

/** The camera permission implies these, and an app store would pass over a handheld without them. */
const OPTIONAL_HARDWARE = ["android.hardware.camera", "android.hardware.camera.autofocus"];

const withOptionalCamera = (config) =>
	withAndroidManifest(config, (mod) => {
		const { manifest } = mod.modResults;
		const isOther = ({ $ }) => !OPTIONAL_HARDWARE.includes($["android:name"]);
		const optional = (name) => ({ $: { "android:name": name, "android:required": "false" } });
		manifest["uses-feature"] = [
			...(manifest["uses-feature"] ?? []).filter(isOther),
			...OPTIONAL_HARDWARE.map(optional),
		];
		return mod;
	});

/** A Bluetooth scanner that wakes or sleeps changes "navigation", which would restart the screen. */
const withScannerChanges = (config) =>
	withAndroidManifest(config, (mod) => {
		const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
		const handled = new Set($["android:configChanges"].split("|")).add("navigation");
		$["android:configChanges"] = [...handled].join("|");
		return mod;
	});

module.exports = (config) => withScannerChanges(withOptionalCamera(withRoomyStorage(config)));
