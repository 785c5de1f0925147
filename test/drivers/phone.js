// Carries out a worker's steps on the Android or iOS release bundle.
import { setTimeout as sleep } from "node:timers/promises";
import { bootPhone } from "../phone/boot.js";
import { isField } from "../phone/native/fields.js";
import { fits, isPicker, nameOf, roleOf, textsIn } from "../phone/reading.js";

const SECOND_TAP_MS = 150;

const textOf = (view) => textsIn(view).join(" ");

const hasGradient = ({ name, children }) =>
	/LinearGradient/.test(name) || children.some(hasGradient);

function controlState(view) {
	const { disabled, checked, selected } = view.props.accessibilityState ?? {};
	return {
		name: nameOf(view),
		disabled: Boolean(disabled),
		checked: Boolean(checked ?? selected),
		filled: hasGradient(view),
	};
}

function fieldState(view) {
	const { items, selected, selectedIndex } = view.props;
	return { name: nameOf(view), text: view.text ?? items[selected ?? selectedIndex ?? 0]?.label };
}

export function phoneDriver(bundle, device, server) {
	let phone;

	/** Gives the arguments of the native call that a tap leads to. */
	async function tapForCall(name, module, method) {
		const earlier = phone.callsTo(module, method).length;
		await phone.tap(name);
		return phone.waitFor(
			`call of ${module}.${method}`,
			() => phone.callsTo(module, method)[earlier],
		);
	}

	const driver = {
		phone: () => phone,

		async read() {
			await phone.settle();
			const front = phone.front();
			return {
				texts: phone.texts(),
				alerts: front.filter((view) => roleOf(view) === "alert").map(textOf),
				controls: phone.controls().map(controlState),
				fields: front.filter((view) => isField(view) || isPicker(view)).map(fieldState),
				areas: front
					.filter(({ props }) => props.accessibilityLabel)
					.map((view) => ({ name: nameOf(view), text: textOf(view) })),
			};
		},

		scan: (code, end) => phone.scan(code, end),
		async scanWhole(text) {
			await phone.waitFor("field with the focus", phone.focused);
			await phone.paste(text);
		},
		tap: (name, role) => phone.tap(name, role),
		hold: (name) => phone.hold(name),
		choose: (label, option) => phone.choose(label, option),
		fill: (label, text) => phone.fill(label, text),
		press: (key) => phone.type([key]),
		back: () => phone.back(),
		resize: (screen) => phone.resize(screen),
		setOnline: (isOnline) => phone.setOnline(isOnline),
		fillStorage: async () => void (device.diskIsFull = true),

		async tick(times, ms) {
			for (let count = 0; count < times; count++) await sleep(ms);
		},

		async doubleTap(name, uncovered = name) {
			const first = await phone.control(name);
			const at = performance.now();
			await phone.touch(first, { at });
			// It may have become disabled, which the finger does not wait for.
			const second = await phone.waitFor(`"${uncovered}"`, () =>
				phone.controls().findLast((view) => fits(uncovered, nameOf(view))),
			);
			await phone.touch(second, { at: at + SECOND_TAP_MS, spot: first.tag });
		},

		async tapToPrint(name) {
			const [{ html }] = await tapForCall(name, "ExpoPrint", "print");
			return html;
		},
		async tapToSave(name) {
			const [uri] = await tapForCall(name, "ExpoSharing", "shareAsync");
			return String(device.files.get(uri));
		},
		async tapToPick(name, file) {
			device.fileToPick = file;
			await tapForCall(name, "ExpoDocumentPicker", "getDocumentAsync");
		},

		async open() {
			phone = await bootPhone(bundle, device);
		},
		async restart() {
			await driver.close();
			await driver.open();
		},
		/** Ends the app, and throws what it threw. */
		async close() {
			phone?.stop();
			const errors = phone?.errors() ?? [];
			if (errors.length > 0) throw new Error(`The app failed: ${errors.join("\n")}`);
		},

		/** A device that has been signed in before starts at Sign-in. */
		async reachServerEntry() {
			if (!phone) await driver.open();
			const button = await phone.control(/^(Continue|Change company)$/);
			if (nameOf(button) === "Change company") await phone.touch(button);
		},
		enterAddress: () => phone.fill("Server address", server.url),
	};
	return driver;
}
