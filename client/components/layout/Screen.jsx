// The frame of every screen: header, content, and a foot with the scan bar and the main action.
import { useIsFocused } from "@react-navigation/native";
import { KeyboardAvoidingView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { COLUMN_WIDTH, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { LayerContext, useScanLayer } from "../../hooks/scanning/useScanLayer";
import { ScanDock } from "../scanning";
import { Scroll } from "../ui";
import Header from "./Header";

/**
 * `scan` is `{prompt, on}` (see useScanLayer), and `footer` holds the main action. The content
 * scrolls in a readable column, unless it is a `list` that fills the screen and scrolls by itself.
 * The other props are the header's, which a screen without a `title` lacks.
 */
export default function Screen({ scan, footer, list, centered, children, ...header }) {
	const styles = useStyles();
	const layer = useScanLayer(scan, useIsFocused());
	return (
		<LayerContext value={layer}>
			<SafeAreaView style={styles.page}>
				<KeyboardAvoidingView behavior="padding" style={styles.fill}>
					{Boolean(header.title) && <Header {...header} />}
					{list ? (
						<View style={styles.fill}>{children}</View>
					) : (
						<Scroll contentContainerStyle={[styles.column, centered && styles.centered]}>
							{children}
						</Scroll>
					)}
					<ScanDock prompt={scan?.prompt} layerId={layer.id} style={styles.foot}>
						{footer}
					</ScanDock>
				</KeyboardAvoidingView>
			</SafeAreaView>
		</LayerContext>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	page: { flex: 1, backgroundColor: colors.page },
	fill: { flex: 1, minHeight: 0 },
	column: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		alignSelf: "center",
		padding: SPACE.md,
		gap: SPACE.lg,
	},
	centered: { flexGrow: 1, justifyContent: "center" },
	foot: {
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.sm,
		borderTopWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
}));
