// Stand-ins for a phone's hardware. The screens, the queue and the server are the real ones.
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));
jest.mock("expo-font", () => ({ isLoaded: () => true }));
jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: jest.fn(async () => {}),
	deactivateKeepAwake: async () => {},
}));
jest.mock("expo-haptics", () => ({
	NotificationFeedbackType: { Success: "success", Error: "error" },
	notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-audio", () => ({
	createAudioPlayer: () => ({ play() {}, seekTo: async () => {} }),
	setAudioModeAsync: async () => {},
}));
jest.mock("expo-camera", () => ({
	CameraView: "CameraView",
	Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
}));
