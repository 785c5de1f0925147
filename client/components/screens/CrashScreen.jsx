// Stands in for the app after an error in a screen. The queue is on the device, and keeps sending.
import { Component } from "react";
import { SPACE } from "../../constants/theme";
import { useLook } from "../../hooks/ui/useLook";
import { Button, Icon, Stack, Txt } from "../ui";

function Apology({ error, onRestart }) {
	const page = {
		flex: 1,
		justifyContent: "center",
		padding: SPACE.huge,
		backgroundColor: useLook().colors.page,
	};
	return (
		<Stack align="center" gap="lg" style={page}>
			<Icon name="warning-outline" size={64} tone="accent" />
			<Txt role="heading" bold center size="heading">
				This screen stopped working
			</Txt>
			<Txt center>Everything that beeped is saved on this device, and will be sent.</Txt>
			<Txt center selectable size="small" tone="soft">
				{error.message}
			</Txt>
			<Button main title="Back to the start" onPress={onRestart} />
		</Stack>
	);
}

/** `children(restarted)` draws the app. After a restart it must not reopen the screen that failed. */
export default class CrashScreen extends Component {
	state = { error: null, restarted: false };

	static getDerivedStateFromError(error) {
		return { error };
	}

	render() {
		const { error, restarted } = this.state;
		if (!error) return this.props.children(restarted);
		return (
			<Apology error={error} onRestart={() => this.setState({ error: null, restarted: true })} />
		);
	}
}
