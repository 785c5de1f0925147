// A screen's header: the way back or an amber icon, the title, and icon actions.
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { SPACE, TOUCH } from "../../constants/theme";
import { themedStyles, useIsTablet } from "../../hooks/ui/useLook";
import { Icon, IconButton, Pill, Stack, Txt } from "../ui";
import SyncBadge from "./SyncBadge";

/** `onBack` replaces going back, and `root` hides it. */
function Header({ icon, title, subtitle, count, actions, root, onBack }) {
	const styles = useStyles();
	const navigation = useNavigation();
	const roomy = useIsTablet() || root;
	const back =
		onBack ?? (() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace("Hub")));
	return (
		<Stack row gap="xs" style={[styles.header, root && styles.root]}>
			{!root && <IconButton icon="chevron-back" label="Back" onPress={back} />}
			<Stack row grow>
				{icon && roomy && <Icon name={icon} size={26} tone="accent" />}
				<Stack gap="none" style={styles.words}>
					<Txt role="heading" bold size={subtitle ? "strong" : "title"} lines={1}>
						{title}
					</Txt>
					{Boolean(subtitle) && (
						<Txt size="small" tone="soft" lines={1}>
							{subtitle}
						</Txt>
					)}
				</Stack>
				{count != null && <Pill plain text={String(count)} />}
			</Stack>
			{actions}
			<SyncBadge />
		</Stack>
	);
}

export default memo(Header);

const useStyles = themedStyles(({ colors }) => ({
	header: {
		minHeight: TOUCH.main + SPACE.xs,
		paddingHorizontal: SPACE.xs,
		borderBottomWidth: 1,
		borderColor: colors.line,
	},
	root: { paddingLeft: SPACE.lg },
	words: { flexShrink: 1 },
}));
