// A phone's camera decodes by itself, and its permission lives in the system's settings.
import { Linking } from "react-native";
import { boxAround, centreOf } from "../scanning/cameraTarget";

export const prepareDecoder = async () => {};

/** Android and iOS give the corners in the preview's own points. iOS gives none for Code 39. */
export const boxInPreview = ({ cornerPoints }, preview) =>
	boxAround(cornerPoints, centreOf(preview));

export const cameraProblem = () => null;

export const PERMISSION_HELP = {
	link: { title: "Open settings", open: () => Linking.openSettings() },
};
