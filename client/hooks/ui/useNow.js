// The server's clock, for a time that ticks on screen.
import { useEffect, useState } from "react";
import { serverNow } from "../../src/stores/workStore";

export function useNow(ticking) {
	const [now, setNow] = useState(serverNow);
	useEffect(() => {
		const timer = ticking && setInterval(() => setNow(serverNow()), 1000);
		return () => clearInterval(timer);
	}, [ticking]);
	return now;
}
