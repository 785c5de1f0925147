// The layers that take scans (a screen, a dialog on it), and the scans that wait their turn.
import { create } from "zustand";

export const useScanStore = create(() => ({ layers: [], waiting: [], cameraOpen: false }));

/** The deepest layer, and of equals the newest. */
export const topLayer = ({ layers }) =>
	layers.reduce((top, layer) => (layer.depth >= top.depth ? layer : top), layers[0]);

export const frontLayer = () => topLayer(useScanStore.getState());

export const frontTakesScans = () => Boolean(frontLayer()?.scan.current);

export function addLayer(layer) {
	useScanStore.setState(({ layers }) => ({ layers: [...layers, layer] }));
	return () =>
		useScanStore.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
}

/** Where the camera, the wedge and typed text all deliver. */
export const deliverScan = (text, { wasTyped } = {}) =>
	useScanStore.setState(({ waiting }) => ({
		waiting: [...waiting, { text, at: Date.now(), wasTyped }],
	}));

export const setCameraOpen = (cameraOpen) => useScanStore.setState({ cameraOpen });
