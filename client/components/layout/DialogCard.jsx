// How a dialog shares out the screen: its content gives way, so that keypad and buttons stay whole.
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { useKeyboardIsUp } from "../../hooks/ui/useKeyboardIsUp";
import { themedStyles } from "../../hooks/ui/useLook";
import { useRoom } from "../../hooks/ui/useRoom";
import { ScanDock } from "../scanning";
import { IconButton, Scroll, Stack, Txt } from "../ui";

function useMargins(space) {
	const { top, bottom, left, right } = useSafeAreaInsets();
	return {
		paddingTop: top + space,
		paddingBottom: bottom + space,
		paddingLeft: left + space,
		paddingRight: right + space,
	};
}

export default function DialogCard({
	title,
	subtitle,
	prompt,
	keypad,
	footer,
	list,
	wide,
	onClose,
	children,
}) {
	const styles = useStyles();
	const { isLow, isSideways } = useRoom();
	const margins = useMargins(isLow ? SPACE.xs : SPACE.sm);
	const pad = !useKeyboardIsUp() && keypad;
	const padIsBeside = isSideways && Boolean(keypad);
	const dockIsBeside = isSideways && !keypad && Boolean(prompt);

	const remark = Boolean(subtitle) && (
		<Txt size="small" tone="soft" lines={list && isLow ? 1 : undefined}>
			{subtitle}
		</Txt>
	);
	const remarkScrolls = isLow && !list;
	const dock = (
		<ScanDock prompt={prompt} keypad={!padIsBeside && pad} isBeside={dockIsBeside}>
			{footer}
		</ScanDock>
	);
	const isWide = wide || padIsBeside || dockIsBeside;
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
			<View style={[styles.centred, margins]}>
				<View
					style={[
						styles.card,
						isLow && styles.lowCard,
						isWide && styles.wide,
						(list || dockIsBeside) && styles.tall,
					]}
				>
					<View style={styles.main}>
						<Stack row style={[styles.head, isLow && styles.lowHead]}>
							<Stack grow gap="none">
								<Txt role="heading" bold size={isLow ? "strong" : "title"} lines={2}>
									{title}
								</Txt>
								{!remarkScrolls && remark}
							</Stack>
							<IconButton icon="close" label="Close" onPress={onClose} />
						</Stack>
						{list ? (
							<View style={styles.list}>{children}</View>
						) : (
							<Scroll
								style={[styles.scroll, isSideways && styles.oneRow, padIsBeside && styles.rest]}
								contentContainerStyle={[styles.body, isLow && styles.lowBody]}
							>
								{remarkScrolls && remark}
								{children}
							</Scroll>
						)}
						{!dockIsBeside && dock}
					</View>
					{dockIsBeside && dock}
					{padIsBeside && (
						<Scroll style={styles.side} contentContainerStyle={styles.pad}>
							{pad}
						</Scroll>
					)}
				</View>
			</View>
		</KeyboardAvoidingView>
	);
}

/** Against the foot's 1, so that the foot shrinks only once the content has no room left. */
const GIVES_WAY_FIRST = 10_000;

const useStyles = themedStyles(({ colors }) => ({
	scrim: { flex: 1, backgroundColor: colors.scrim },
	centred: { flex: 1, alignItems: "center", justifyContent: "center" },
	card: {
		width: "100%",
		maxWidth: 480,
		flexShrink: 1,
		flexDirection: "row",
		borderRadius: RADIUS.xxl,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
		overflow: "hidden",
	},
	lowCard: { borderRadius: RADIUS.xl },
	wide: { maxWidth: 760 },
	tall: { height: 720 },
	main: { flex: 1 },
	head: { paddingLeft: SPACE.lg, padding: SPACE.sm },
	lowHead: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: 2 },
	list: { flex: 1 },
	scroll: { flexShrink: GIVES_WAY_FIRST },
	oneRow: { minHeight: TOUCH.least },
	// The keypad beside it gives the card its height.
	rest: { flexBasis: TOUCH.least, flexGrow: 1, flexShrink: 0 },
	body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
	lowBody: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.sm },
	side: { width: "44%", flexGrow: 0, flexShrink: 0, borderLeftWidth: 1, borderColor: colors.line },
	pad: { flexGrow: 1, justifyContent: "flex-end", padding: SPACE.sm },
}));
