// Text fields as the native side keeps them: the focus, the text, the caret and the soft keyboard.
import { isScroller } from "./layout.js";

const KEYBOARD_HEIGHT = 260;

export const isField = (view) => /TextInput/.test(view?.name);

const canBeEdited = (view) => isField(view) && view.props.editable !== false;
export const raisesKeyboard = (field) => field.props.showSoftInputOnFocus !== false;

export function textFields(app, device, views) {
	const isIos = device.platform === "ios";
	let focused = null;
	let keyboardIsUp = false;

	function setKeyboard(isUp) {
		if (keyboardIsUp === isUp) return;
		keyboardIsUp = isUp;
		const height = isUp ? KEYBOARD_HEIGHT : 0;
		const { width } = device.screen;
		const endCoordinates = { screenX: 0, screenY: device.screen.height - height, width, height };
		for (const stage of isIos ? ["Will", "Did"] : ["Did"]) {
			app.emit(`keyboard${stage}${isUp ? "Show" : "Hide"}`, { endCoordinates, duration: 0 });
		}
	}

	function moveFocus(field) {
		if (field !== focused) {
			if (focused && !isIos) views.send(focused, "topBlur");
			if (focused) views.send(focused, "topEndEditing", { text: focused.text });
			if (focused && isIos) views.send(focused, "topBlur");
			focused = field;
			if (field) views.send(field, "topFocus");
		}
		setKeyboard(Boolean(field) && raisesKeyboard(field));
	}

	const commands = {
		focus: (field) => views.shown.includes(field) && canBeEdited(field) && moveFocus(field),
		blur: (field) => field === focused && moveFocus(null),
		/** A field ignores text from JavaScript that has not yet seen its latest change. */
		setTextAndSelection(field, eventCount, text, start = -1) {
			if (eventCount < field.eventCount) return;
			if (text != null && text !== field.text) Object.assign(field, { text, caret: text.length });
			if (start >= 0) field.caret = Math.min(start, field.text.length);
		},
	};

	function moveCaret(field, to) {
		const caret = Math.max(0, Math.min(to, field.text.length));
		if (caret === field.caret) return;
		field.caret = caret;
		views.send(field, "topSelectionChange", { selection: { start: caret, end: caret } });
	}

	function replace(field, from, to, inserted) {
		const text = field.text.slice(0, from) + inserted + field.text.slice(to);
		if (from < 0 || text === field.text || text.length > (field.props.maxLength ?? Infinity))
			return;
		field.text = text;
		const caret = from + inserted.length;
		const selection = { start: caret, end: caret };
		views.send(field, "topChange", { text, selection, eventCount: ++field.eventCount });
		moveCaret(field, caret);
	}

	const insert = (field, text) => replace(field, field.caret, field.caret, text);

	function enter(field) {
		if (field.props.submitBehavior === "newline") return insert(field, "\n");
		views.send(field, "topSubmitEditing", { text: field.text });
		if (field.props.submitBehavior === "blurAndSubmit") moveFocus(null);
	}

	/** Only a multiline field on iOS takes a tab as text. Android stops at more than fields. */
	function tab(field) {
		if (isIos && field.props.multiline) return insert(field, "\t");
		const isStop = (view) =>
			canBeEdited(view) || (!isIos && (view.props.focusable || isScroller(view)));
		const stops = views.shown.filter(isStop);
		const next = stops[(stops.indexOf(field) + 1) % stops.length];
		moveFocus(isField(next) ? next : null);
	}

	const namedKeys = {
		Enter: enter,
		Tab: tab,
		Backspace: (field) => replace(field, field.caret - 1, field.caret, ""),
		Delete: (field) => replace(field, field.caret, field.caret + 1, ""),
		ArrowLeft: (field) => moveCaret(field, field.caret - 1),
		ArrowRight: (field) => moveCaret(field, field.caret + 1),
		Home: (field) => moveCaret(field, 0),
		End: (field) => moveCaret(field, field.text.length),
	};

	return {
		commands,
		focused: () => focused,
		keyboardIsUp: () => keyboardIsUp,

		/** A hardware key goes to the focused field, or else is lost. */
		press(key) {
			const isCharacter = [...key].length === 1;
			if (!isCharacter && !namedKeys[key]) throw new Error(`The key ${key} is not modelled`);
			if (!focused) return;
			if (isCharacter) insert(focused, key);
			else namedKeys[key](focused);
		},
		paste: (text) => focused && insert(focused, text),
		replaceAll: (text) => focused && replace(focused, 0, focused.text.length, text),

		/** Android leaves the focus where it is. On iOS the keyboard goes with the focus. */
		dismissKeyboard: () => (isIos ? keyboardIsUp && moveFocus(null) : setKeyboard(false)),

		takeProps(field, formerProps) {
			if (!formerProps) Object.assign(field, { text: "", caret: 0, eventCount: 0 });
			const { text, mostRecentEventCount = 0 } = field.props;
			if (text !== formerProps?.text)
				commands.setTextAndSelection(field, mostRecentEventCount, text);
		},

		followMount(newViews) {
			if (focused && !(views.shown.includes(focused) && canBeEdited(focused))) moveFocus(null);
			for (const view of newViews) if (isField(view) && view.props.autoFocus) commands.focus(view);
		},
	};
}
