// A centred card on a dark scrim. Render it only while it is open.
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsFocused } from "@react-navigation/native";
import { KeyboardAvoidingView, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { useScanLayer } from "../../hooks/scanning/useScanLayer";
import { clearError } from "../../src/stores/noticeStore";
import { ScanDock } from "../scanning";
import { IconButton, Scroll, Stack, Txt } from "../ui";
import { InDialogHost } from "./DialogHost";

/** `scan`, `footer` and `list` are as on a Screen. A dialog among its children stands on top of it. */
export default function Dialog({ title, subtitle, onClose, scan, footer, list, wide, children }) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const isOnScreen = useIsFocused();
	const layer = useScanLayer(scan, isOnScreen);
	const margins = { marginTop: insets.top + SPACE.sm, marginBottom: insets.bottom + SPACE.sm };
	function close() {
		clearError();
		onClose();
	}
	if (!isOnScreen) return null;
	return (
		<InDialogHost layer={layer} label={title} close={close}>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<View style={[styles.card, margins, wide && styles.wide, list && styles.tall]}>
					<Stack row style={styles.head}>
						<Stack grow gap="none">
							<Txt role="heading" bold size="title" lines={2}>
								{title}
							</Txt>
							{Boolean(subtitle) && (
								<Txt size="small" tone="soft">
									{subtitle}
								</Txt>
							)}
						</Stack>
						<IconButton icon="close" label="Close" onPress={close} />
					</Stack>
					{list ? (
						<View style={styles.list}>{children}</View>
					) : (
						<Scroll style={styles.scroll} contentContainerStyle={styles.body}>
							{children}
						</Scroll>
					)}
					<ScanDock prompt={scan?.prompt} layerId={layer.id} style={styles.foot}>
						{footer}
					</ScanDock>
				</View>
			</KeyboardAvoidingView>
		</InDialogHost>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	scrim: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACE.sm,
		backgroundColor: colors.scrim,
	},
	card: {
		width: "100%",
		maxWidth: 480,
		flexShrink: 1,
		borderRadius: RADIUS.xxl,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
		overflow: "hidden",
	},
	wide: { maxWidth: 760 },
	tall: { height: 720 },
	head: { paddingLeft: SPACE.lg, padding: SPACE.sm },
	list: { flex: 1, minHeight: 0 },
	scroll: { flexGrow: 0 },
	body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
	foot: { padding: SPACE.md, borderTopWidth: 1, borderColor: colors.line },
}));
