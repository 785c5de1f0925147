// Covers the whole screen, and keeps its content clear of the keyboard.
import { KeyboardAvoidingView, Modal } from "react-native";

export default function Overlay({ label, onRequestClose, style, children }) {
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			onRequestClose={onRequestClose}
			supportedOrientations={["portrait", "landscape"]}
		>
			<KeyboardAvoidingView behavior="padding" style={style}>
				{children}
			</KeyboardAvoidingView>
		</Modal>
	);
}
