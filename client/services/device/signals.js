// Sound and vibration that tell accept from reject without a look at the screen.
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Platform, Vibration } from "react-native";

const IS_IOS = Platform.OS === "ios";
/** Through a glove, two short patterns feel alike. iOS has one length, so there it comes twice. */
const REJECT_VIBRATION = IS_IOS ? [0, 600] : 600;

const players = {};
let runningCameras = 0;

/** iOS turns its haptics off while the camera runs, and leaves the plain vibration on. */
function vibrateAccept() {
	if (IS_IOS && runningCameras > 0) Vibration.vibrate();
	else notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}

const SIGNALS = {
	accept: { sound: require("../../assets/accept.wav"), vibrate: vibrateAccept },
	reject: {
		sound: require("../../assets/reject.wav"),
		vibrate: () => Vibration.vibrate(REJECT_VIBRATION),
	},
};

/** Call it when the camera starts. Gives the function to call when it stops. */
export function noteCameraRunning() {
	runningCameras++;
	return () => void runningCameras--;
}

/** Loads the sounds ahead of the first scan, and of the first loss of Wi-Fi. */
export function prepareSignals() {
	for (const [name, { sound }] of Object.entries(SIGNALS))
		players[name] ??= createAudioPlayer(sound);
	setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }).catch(() => {});
}

/** A device without a speaker or a motor still shows the result, so their failures are let pass. */
export function signal(name) {
	SIGNALS[name].vibrate();
	players[name]?.seekTo(0).catch(() => {});
	players[name]?.play();
}
