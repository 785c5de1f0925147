// A person at the rendered phone app, with the same ways as the worker of the browser tests.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
	act,
	configure,
	fireEvent,
	render,
	screen,
	waitFor,
	within,
} from "@testing-library/react-native/pure";
import { Modal } from "react-native";
import App from "../../app/App";
import { queryClient } from "../../services/server/queryClient";
import { useAccountStore } from "../../src/stores/accountStore";
import { showNotice } from "../../src/stores/noticeStore";
import { usePrefsStore } from "../../src/stores/prefsStore";
import { setCameraOpen } from "../../src/stores/scanStore";
import { suspend } from "../../src/session";
import { NO_WORK, useWorkStore } from "../../src/stores/workStore";

configure({ asyncUtilTimeout: 20_000 });
// Answers from the real server arrive when they do, not inside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const PASSWORD = "correct horse";

/** The dialog in front, or else the screen. */
const front = () => within(screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.root);
const button = (name) =>
	waitFor(() => front().getAllByRole("button", { name, disabled: false }).at(-1));

export function phoneWorker(address) {
	const typed = new WeakMap();
	const worker = {
		open: () => render(<App />),

		/** Ends the app as the system does: only what it saved remains. */
		async quit() {
			screen.unmount();
			await suspend();
			const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
			for (const store of [useAccountStore, usePrefsStore])
				await store.setState(store.getInitialState());
			useWorkStore.setState(NO_WORK);
			setCameraOpen(false);
			showNotice(null);
			queryClient.clear();
			await AsyncStorage.multiSet(saved);
		},

		sees: (text) => screen.findAllByText(text),
		seesNo: (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0)),
		seesError: (text) =>
			waitFor(() => within(screen.getByRole("alert")).getByText(text, { exact: false })),
		seesUnsynced: (count) => button(new RegExp(`^Unsynced actions: ${count}\\b`)),
		tap: async (name) => fireEvent.press(await button(name)),
		fill: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),

		/** Types a code key by key into the hidden field, as a wedge scanner does. */
		async scan(code) {
			const field = await screen.findByTestId("wedge", { includeHiddenElements: true });
			for (const key of `${code}\n`) {
				typed.set(field, (typed.get(field) ?? "") + key);
				await act(async () => fireEvent.changeText(field, typed.get(field)));
			}
		},

		async keyIn(number) {
			for (const key of String(number)) await worker.tap(key === "." ? "Decimal point" : key);
		},

		async signIn({ serverName, email }) {
			worker.open();
			await worker.enterServer(serverName);
			await worker.fill("E-mail", email);
			await worker.fill("Password", PASSWORD);
			await worker.tap("Sign in");
			await button("Settings");
		},

		async enterServer(serverName) {
			await worker.fill("Server address", address);
			await worker.fill("Server name", serverName);
			await worker.tap("Continue");
		},
	};
	return worker;
}
