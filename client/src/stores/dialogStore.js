// The open dialogs, from back to front, as the host at the app's root draws them.
import { create } from "zustand";

export const useDialogStore = create(() => ({ dialogs: [] }));

/** Adds `{id, depth, ...}`, or replaces the one with its id. */
export function showDialog(dialog) {
	const { dialogs } = useDialogStore.getState();
	const isOpen = dialogs.some(({ id }) => id === dialog.id);
	useDialogStore.setState({
		dialogs: isOpen
			? dialogs.map((other) => (other.id === dialog.id ? dialog : other))
			: [...dialogs, dialog].sort((a, b) => a.depth - b.depth),
	});
}

export const removeDialog = (id) =>
	useDialogStore.setState(({ dialogs }) => ({
		dialogs: dialogs.filter((dialog) => dialog.id !== id),
	}));
