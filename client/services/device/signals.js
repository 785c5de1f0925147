// Sound and vibration that tell accept from reject without a look at the screen.
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

const SIGNALS = {
	accept: { sound: require("../../assets/accept.wav"), haptic: NotificationFeedbackType.Success },
	reject: { sound: require("../../assets/reject.wav"), haptic: NotificationFeedbackType.Error },
};
const players = {};

/** Loads the sounds ahead of the first scan, and of the first loss of Wi-Fi. */
export function prepareSignals() {
	for (const [name, { sound }] of Object.entries(SIGNALS))
		players[name] ??= createAudioPlayer(sound);
	setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }).catch(() => {});
}

/** A device without a speaker or a motor still shows the result, so their failures are let pass. */
export function signal(name) {
	notificationAsync(SIGNALS[name].haptic).catch(() => {});
	players[name]?.seekTo(0).catch(() => {});
	players[name]?.play();
}
