// How much height a screen has, for the parts that must stay whole on a small handheld.
import { LOW_HEIGHT, SIDEWAYS } from "../../constants/theme";
import { useWindow } from "./useLook";

/** A low screen gets tighter spacing. On one held sideways, a second column takes what won't fit. */
export function useRoom() {
	const { width, height } = useWindow();
	return {
		height,
		isLow: height < LOW_HEIGHT,
		isSideways: height < SIDEWAYS.height && width >= SIDEWAYS.width,
	};
}
