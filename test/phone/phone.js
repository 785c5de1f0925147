// A running phone as a test handles it. Each step waits for a condition, never for a fixed time.
import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { isField, raisesKeyboard } from "./native/fields.js";
import { dimensionsOf } from "./native/turboModules.js";
import { fits, inFront, isPicker, nameOf, roleOf, takesTouch, textsAmong } from "./reading.js";
import { readableStack } from "./sourceMap.js";

const PATIENCE_MS = 20_000;
const POLL_MS = 10;
/** Pressability's delay is 500 ms. Timers fire in order, so this holds on a slow machine too. */
const LONG_PRESS_MS = 600;
const CONTROL_ROLES = /^(button|checkbox|radio|tab|switch|link)$/;

export function phoneAround({ bundle, app, device, views, wifi }) {
	const { fields } = views;
	const isIos = device.platform === "ios";
	const front = () => inFront(views.shown, device.platform);
	const errors = () => app.errors.map((error) => readableStack(bundle, error));

	/** Gives what `find` gives, once that is truthy. An error in the app ends the wait. */
	async function waitFor(wanted, find, pause = () => sleep(POLL_MS)) {
		for (const until = Date.now() + PATIENCE_MS; ; await pause()) {
			if (app.errors.length > 0) throw new Error(`The app failed: ${errors().join("\n")}`);
			const found = find();
			if (found) return found;
			if (Date.now() > until) throw new Error(`No ${wanted} among: ${phone.texts().join(" | ")}`);
		}
	}

	/** Waits until the app has done and drawn all that it can without the network or a timer. */
	async function settle() {
		await nextTurn();
		await waitFor("end of the app's work", () => !app.isBusy(), nextTurn);
	}

	const settling =
		(step) =>
		async (...args) => {
			await step(...args);
			await settle();
		};

	/** The last view in front with this name, once a finger can use it. */
	const usable = (kind, name, isOfKind) =>
		waitFor(`usable ${kind} "${name}"`, () => {
			const view = front().findLast((each) => isOfKind(each) && fits(name, nameOf(each)));
			return view && takesTouch(view) && !view.props.accessibilityState?.disabled && view;
		});

	const isControl = (view) => CONTROL_ROLES.test(roleOf(view));
	const control = (name, role) =>
		usable("control", name, role ? (view) => roleOf(view) === role : isControl);

	/** A finger goes through the real responder system. Each view has a spot of its own. */
	function sendFinger(view, type, { pageX = 200, spot = view.tag, at = performance.now() } = {}) {
		const place = { pageX, pageY: spot * 100, locationX: pageX, locationY: 20 };
		const finger = { ...place, identifier: 0, target: view.tag, timestamp: at };
		const touches = type === "topTouchEnd" ? [] : [finger];
		views.send(view, type, { ...finger, touches, changedTouches: [finger] });
	}

	async function touch(view, { holdMs, ...finger } = {}) {
		sendFinger(view, "topTouchStart", finger);
		if (holdMs) await settle().then(() => sleep(holdMs));
		sendFinger(view, "topTouchEnd", finger);
		if (isField(view)) app.later(() => fields.commands.focus(view));
	}

	function swipeFromEdge(view) {
		sendFinger(view, "topTouchStart", { pageX: 5 });
		for (const pageX of [20, 80, 200]) sendFinger(view, "topTouchMove", { pageX });
		sendFinger(view, "topTouchEnd");
	}

	async function type(keys) {
		for (const key of keys) {
			fields.press(key);
			await nextTurn();
		}
	}

	const phone = {
		device,
		errors,
		waitFor,
		settle,
		/** Ends the process, with no warning to the app. */
		stop: app.stop,

		/** The root views, covered screens included. */
		tree: () => views.roots,
		/** The views of the top screen, and of all dialogs. */
		shown: () => views.shown,
		/** Of those, the ones that a screen reader reaches. */
		front,
		controls: () => front().filter(isControl),
		texts: () => textsAmong(front()),
		sees: (pattern) =>
			waitFor(`"${pattern}"`, () => phone.texts().find((text) => fits(pattern, text))),
		/** The field that a key would reach now, as a view with its `text` and `caret`, or null. */
		focused: fields.focused,
		keyboardIsUp: fields.keyboardIsUp,
		/** Calls `listener` after each mount. Gives a way to stop. */
		onMount(listener) {
			views.mountListeners.add(listener);
			return () => views.mountListeners.delete(listener);
		},
		/** The arguments of each call that the app has made to this native method. */
		callsTo: (module, method) =>
			device.calls
				.filter((call) => call.module === module && call.method === method)
				.map(({ args }) => args),

		control,
		touch: settling(touch),
		tap: settling(async (name, role) => touch(await control(name, role))),
		hold: settling(async (name) => touch(await control(name), { holdMs: LONG_PRESS_MS })),

		/** Taps a field, and replaces what it holds. */
		fill: settling(async (label, text) => {
			const field = await usable("field", label, isField);
			await phone.touch(field);
			await waitFor(`focus in "${label}"`, () => fields.focused() === field);
			fields.replaceAll(text);
		}),

		/** Chooses an option of a picker by its label. */
		choose: settling(async (label, option) => {
			const picker = await usable("picker", label, isPicker);
			const isWanted = (item) => fits(option, item.label);
			const item = await waitFor(`option "${option}"`, () => picker.props.items.find(isWanted));
			const index = picker.props.items.indexOf(item);
			if (isIos) views.send(picker, "topChange", { newValue: item.value, newIndex: index });
			else views.send(picker, "topSelect", { position: index });
		}),

		/** One hardware key, with no wait: a character, Enter, Tab, Backspace, ArrowLeft and the like. */
		key: fields.press,
		/** Hardware keys, as a string or a list. Those that no field is focused for are lost. */
		type: settling(type),
		/** Some scanners insert a code whole. */
		paste: settling(fields.paste),
		/** A wedge scanner's keys, once the wedge's field or one in front has the focus. */
		scan: settling(async (code, end = "Enter") => {
			const takesScan = (field) => field && (!raisesKeyboard(field) || front().includes(field));
			await waitFor("field with the focus", () => takesScan(fields.focused()));
			await type([...code, end]);
		}),
		dismissKeyboard: settling(fields.dismissKeyboard),

		/** Android's Back key, which closes the keyboard first, or the swipe from iOS's left edge. */
		back: settling(() => {
			if (!isIos) {
				return fields.keyboardIsUp() ? fields.dismissKeyboard() : app.emit("hardwareBackPress");
			}
			const dialog = front().findLast((view) => roleOf(view) === "dialog");
			if (dialog) return swipeFromEdge(dialog);
			const screen = views.shown.findLast(({ name }) => name === "RNSScreen");
			if (!takesTouch(screen) || screen.parent.children.length < 2) return;
			const type = screen.props.preventNativeDismiss ? "topNativeDismissCancelled" : "topDismissed";
			views.send(screen, type, { dismissCount: 1 });
		}),

		setOnline: settling(wifi.setOnline),
		/** Takes "active" or "background". */
		setAppState: settling((state) => app.emit("appStateDidChange", { app_state: state })),
		resize: settling((screen) => {
			device.screen = screen;
			app.emit("didUpdateDimensions", dimensionsOf(device));
			views.layOut();
		}),
		/** Any event of the device, such as keyboardDidHide. */
		emit: settling(app.emit),
		/** Any event of a view, such as topBarcodeScanned. */
		send: settling(views.send),
	};
	return phone;
}
