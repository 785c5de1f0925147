// The one list pattern: tabs and a search box over rows, with their loading, failed and empty states.
import { COLUMN_WIDTH, SPACE } from "../../constants/theme";
import { themedStyles, useIsTablet } from "../../hooks/ui/useLook";
import { Chips, Empty, List, SearchBox, Skeletons, Stack } from "../ui";
import AdminFrame from "./AdminFrame";
import LoadFailure from "./LoadFailure";

const ROWS_ON_A_SCREEN = 12;
const NO_MATCH = { icon: "search-outline", title: "No match", hint: "Try fewer or other words." };

/**
 * `pages` are as from `useServerPages`, or just `{items}`. `tabs`, `search` and `empty` are the
 * props of Chips, a SearchBox and Empty. `tools` go under the search box. With a table's `head`, the rows take the whole width.
 */
export default function ListFrame({
	pages,
	row,
	head,
	tabs,
	search,
	tools,
	empty,
	children,
	...frame
}) {
	const styles = useStyles();
	// A mouse cannot scroll tabs sideways.
	const isWide = useIsTablet();
	const { items, isStale, error, more, retry } = pages;
	const nothing = items ? (
		<Empty {...(search?.value.trim() ? NO_MATCH : empty)} />
	) : (
		<Stack style={styles.loading}>{!error && <Skeletons />}</Stack>
	);
	return (
		<AdminFrame list {...frame}>
			{Boolean(tabs || search || tools || error) && (
				<Stack style={[styles.tools, head && styles.whole]}>
					{tabs && <Chips tabs wraps={isWide} {...tabs} />}
					{search && <SearchBox {...search} />}
					{tools}
					{error && <LoadFailure error={error} onRetry={retry} />}
				</Stack>
			)}
			{head}
			<List
				rows
				contentContainerStyle={head && styles.whole}
				data={items}
				style={isStale && styles.stale}
				renderItem={({ item }) => row(item)}
				initialNumToRender={ROWS_ON_A_SCREEN}
				onEndReached={more}
				ListEmptyComponent={nothing}
			/>
			{children}
		</AdminFrame>
	);
}

const useStyles = themedStyles(() => ({
	tools: { padding: SPACE.md, alignSelf: "center", width: "100%", maxWidth: COLUMN_WIDTH },
	whole: { maxWidth: "100%" },
	stale: { opacity: 0.5 },
	loading: { padding: SPACE.md },
}));
