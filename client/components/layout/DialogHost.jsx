// Draws every dialog, above the screens. A native Modal would be a window with a focus of its own,
// where the wedge hears nothing.
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useLayoutEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { LayerContext } from "../../hooks/scanning/useScanLayer";
import { useBackSwipe } from "../../hooks/ui/useBackSwipe";
import { useDialogKeys } from "../../hooks/ui/useDialogKeys";
import { useAccountStore } from "../../src/stores/accountStore";
import { removeDialog, showDialog, useDialogStore } from "../../src/stores/dialogStore";

/** Hidden from touch, Tab and screen readers. */
const COVERED = Platform.select({
	web: { inert: true },
	default: { "aria-hidden": true, pointerEvents: "none" },
});

const useSignedIn = () => useAccountStore(({ session }) => Boolean(session));

/** Has the host draw its children, with the navigation and the layer of the place where it stands. */
export function InDialogHost({ layer, label, close, children }) {
	const navigation = useContext(NavigationContext);
	const route = useContext(NavigationRouteContext);
	const signedIn = useSignedIn();
	const { id, depth } = layer;
	// Before the frame is drawn, so that neither a scan's result nor a typed key shows late.
	useLayoutEffect(() => {
		const content = (
			<NavigationContext value={navigation}>
				<NavigationRouteContext value={route}>
					<LayerContext value={layer}>{children}</LayerContext>
				</NavigationRouteContext>
			</NavigationContext>
		);
		showDialog({ id, depth, signedIn, label, close, content });
	});
	useLayoutEffect(() => () => removeDialog(id), [id]);
	return null;
}

function Frame({ dialog: { label, close, content }, inFront }) {
	const frame = useRef(null);
	const swipe = useBackSwipe(close);
	useDialogKeys({ frame, inFront, close });
	return (
		<View
			ref={frame}
			role="dialog"
			aria-label={label}
			aria-modal={inFront}
			collapsable={false}
			tabIndex={-1}
			onAccessibilityEscape={close}
			style={[StyleSheet.absoluteFill, styles.frame]}
			{...swipe}
			{...(!inFront && COVERED)}
		>
			{content}
		</View>
	);
}

/** Its children are the screens. */
export default function DialogHost({ children }) {
	const signedIn = useSignedIn();
	// When a session ends, its dialogs go together with its screens and its data.
	const dialogs = useDialogStore((store) => store.dialogs).filter(
		(dialog) => dialog.signedIn === signedIn,
	);
	return (
		<View style={styles.fill}>
			<View collapsable={false} style={styles.fill} {...(dialogs.length > 0 && COVERED)}>
				{children}
			</View>
			{dialogs.map((dialog) => (
				<Frame key={dialog.id} dialog={dialog} inFront={dialog === dialogs.at(-1)} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	frame: { outlineStyle: "solid", outlineWidth: 0 },
});
