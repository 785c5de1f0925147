// A phone's camera decodes by itself, and its permission lives in the system's settings.
import { Linking } from "react-native";

export const prepareDecoder = async () => {};

export const cameraProblem = () => null;

export const PERMISSION_HELP = {
	link: { title: "Open settings", open: () => Linking.openSettings() },
};
