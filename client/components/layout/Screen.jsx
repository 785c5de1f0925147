// The frame of every screen: header, content, and a foot with the scan bar and the main action.
import { useIsFocused } from "@react-navigation/native";
import { KeyboardAvoidingView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { COLUMN_WIDTH, SPACE, TOUCH } from "../../constants/theme";
import { useCameraIsOpen } from "../../hooks/scanning/useCameraIsOpen";
import { LayerContext, useScanLayer } from "../../hooks/scanning/useScanLayer";
import { themedStyles } from "../../hooks/ui/useLook";
import { useRoom } from "../../hooks/ui/useRoom";
import { ScanDock } from "../scanning";
import { Scroll } from "../ui";
import Header from "./Header";
import ServerBanner from "./ServerBanner";

/**
 * `scan` is `{prompt, on}` (see useScanLayer), and `footer` holds the main action. The content
 * scrolls in a readable column, unless it is a `list` that fills the screen and scrolls by itself.
 * The other props are the header's, which a screen without a `title` lacks.
 */
export default function Screen({ scan, footer, list, centered, children, ...header }) {
	const styles = useStyles();
	const layer = useScanLayer(scan, useIsFocused());
	const { isSideways } = useRoom();
	const cameraIsOpen = useCameraIsOpen();
	const dockIsBeside = isSideways && Boolean(scan?.prompt && (footer || cameraIsOpen));
	return (
		<LayerContext value={layer}>
			<SafeAreaView style={styles.page}>
				<KeyboardAvoidingView
					behavior="padding"
					style={[styles.fill, dockIsBeside && styles.columns]}
				>
					<View style={styles.main}>
						{Boolean(header.title) && <Header {...header} />}
						{list ? (
							<View style={styles.fill}>{children}</View>
						) : (
							<Scroll contentContainerStyle={[styles.column, centered && styles.centered]}>
								{children}
							</Scroll>
						)}
						<ServerBanner />
					</View>
					<ScanDock prompt={scan?.prompt} isBeside={dockIsBeside}>
						{footer}
					</ScanDock>
				</KeyboardAvoidingView>
			</SafeAreaView>
		</LayerContext>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	page: { flex: 1, backgroundColor: colors.page },
	fill: { flex: 1 },
	columns: { flexDirection: "row" },
	// The header and one row of the content.
	main: { flex: 1, minHeight: 2 * TOUCH.main },
	column: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		alignSelf: "center",
		padding: SPACE.md,
		gap: SPACE.lg,
	},
	centered: { flexGrow: 1, justifyContent: "center" },
}));
