// Has the browser ask before the page is closed or reloaded.

/** Gives the function that ends this. */
export function askBeforeClosing() {
	const ask = (event) => event.preventDefault();
	window.addEventListener("beforeunload", ask);
	return () => window.removeEventListener("beforeunload", ask);
}
