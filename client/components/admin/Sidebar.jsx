// Admin's sections beside the screen, the open one behind an amber marker.
import { useNavigation } from "@react-navigation/native";
import { memo, useRef } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { OVERVIEW, SECTION_GROUPS, sectionOf } from "../../constants/adminSections";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { Icon, Scroll, Stack, Touchable, Txt } from "../ui";

const EDGES = ["top", "left", "bottom"];

/** Every screen draws its own sidebar, and takes over where the last one was scrolled to. */
let scrolledTo = 0;
const noteScroll = ({ nativeEvent }) => (scrolledTo = nativeEvent.contentOffset.y);

const MOST_SCREENS = 20;

const isSection = ({ name, params }) => Boolean(sectionOf(name === "Records" ? params.kind : name));

/** Back leads to the section before, as it was left. An open form is closed, after its question. */
function openSection(navigation, { name, params }, isOpen) {
	const state = navigation.getState();
	const [first, ...others] = state.routes;
	const sections = others.filter(isSection).slice(-MOST_SCREENS, isOpen ? -1 : undefined);
	const routes = [first, ...sections, { name, params }];
	// Only a change of the same state adds to the browser's history.
	navigation.reset({ ...state, routes, index: routes.length - 1 });
}

function SectionLink({ section, active }) {
	const styles = useStyles();
	const navigation = useNavigation();
	return (
		<Touchable
			label={section.title}
			aria-current={active ? "page" : undefined}
			onPress={() => openSection(navigation, section, active)}
			style={[styles.link, active && styles.active]}
		>
			<Icon name={section.icon} size={20} tone={active ? "accent" : "soft"} />
			<Txt bold={active} tone={active ? "accent" : "text"} lines={1}>
				{section.title}
			</Txt>
		</Touchable>
	);
}

function Sidebar({ activeId }) {
	const styles = useStyles();
	const scroller = useRef(null);
	const link = (section) => (
		<SectionLink key={section.id} section={section} active={section.id === activeId} />
	);
	return (
		<SafeAreaView role="navigation" aria-label="Admin" edges={EDGES} style={styles.sidebar}>
			<Scroll
				ref={scroller}
				onScroll={noteScroll}
				scrollEventThrottle={50}
				onLayout={() => scroller.current?.scrollTo({ y: scrolledTo, animated: false })}
				contentContainerStyle={styles.links}
			>
				{link(OVERVIEW)}
				{SECTION_GROUPS.map(({ title, sections }) => (
					<Stack key={title} gap="none">
						<Txt bold size="small" tone="soft" style={styles.group}>
							{title}
						</Txt>
						{sections.map(link)}
					</Stack>
				))}
			</Scroll>
		</SafeAreaView>
	);
}

export default memo(Sidebar);

const useStyles = themedStyles(({ colors, type }) => ({
	sidebar: {
		width: 90 + 9.5 * type.body,
		borderRightWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	links: { padding: SPACE.sm, gap: SPACE.md },
	group: { paddingLeft: SPACE.lg, textTransform: "uppercase", letterSpacing: 0.8 },
	link: {
		minHeight: TOUCH.least,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		paddingHorizontal: SPACE.md,
		borderRadius: RADIUS.sm,
		borderLeftWidth: 3,
		borderColor: "transparent",
	},
	active: { borderColor: colors.accent, backgroundColor: colors.raised },
}));
