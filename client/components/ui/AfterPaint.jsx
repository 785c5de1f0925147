// Draws its children just after the first frame, for what starts out below the fold.
import { startTransition, useEffect, useState } from "react";

export default function AfterPaint({ children }) {
	const [isDue, setDue] = useState(false);
	useEffect(() => {
		const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
		return () => cancelAnimationFrame(frame);
	}, []);
	return isDue && children;
}
