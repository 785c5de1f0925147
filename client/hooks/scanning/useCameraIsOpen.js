// Whether the worker scans with the camera, and has it open.
import { usePrefsStore } from "../../src/stores/prefsStore";
import { useScanStore } from "../../src/stores/scanStore";

export const useUsesCamera = () => usePrefsStore(({ scannerMode }) => scannerMode === "camera");

export function useCameraIsOpen() {
	const usesCamera = useUsesCamera();
	return useScanStore(({ cameraOpen }) => cameraOpen) && usesCamera;
}
