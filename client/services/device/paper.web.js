// Printing a page, and handing over or reading a file, in a browser. Here expo-print ignores HTML.

const FRAME_ID = "print-frame";

export function printPage(html) {
	document.getElementById(FRAME_ID)?.remove();
	const frame = Object.assign(document.createElement("iframe"), {
		id: FRAME_ID,
		srcdoc: html,
		tabIndex: -1,
	});
	frame.setAttribute("aria-hidden", "true");
	frame.style.cssText = "position:fixed;width:0;height:0;border:0";
	return new Promise((resolve) => {
		frame.onload = () => {
			frame.contentWindow.print();
			// The wedge listens on this window, so the frame must not keep the keys.
			window.focus();
			resolve();
		};
		document.body.append(frame);
	});
}

export async function saveCsv(name, content) {
	const href = URL.createObjectURL(new Blob([content], { type: "text/csv" }));
	Object.assign(document.createElement("a"), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const readPicked = ({ file }) => file.arrayBuffer();
