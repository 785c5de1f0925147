// A worker at a page, who also has the page itself for what only a browser does.
import { browserDriver } from "../../test/drivers/browser.js";
import { workerWith } from "../../test/drivers/worker.js";

/** `options` are the driver's. */
export const workerAt = (page, server, options) => ({
	...workerWith(browserDriver(page, server, options)),
	page,
	button: (name) => page.getByRole("button", { name, exact: true }).last(),
	text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
});
