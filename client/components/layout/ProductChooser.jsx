// Finds a product by any words of its name or SKU, forgiving a typo.
import { memo } from "react";
import { shallow } from "zustand/shallow";
import { SPACE, TOUCH } from "../../constants/theme";
import { useLatest } from "../../hooks/ui/useLatest";
import { useProductSearch } from "../../hooks/search/useProductSearch";
import { useListSearch } from "../../hooks/ui/useListSearch";
import { MOST_RESULTS } from "../../services/search/productIndex";
import { Empty, Row, Scroll, SearchBox, Txt } from "../ui";
import Dialog from "./Dialog";

const SEARCH_BOX = { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md };
const REMARK = { padding: SPACE.lg };

/** As many as the tallest dialog shows. */
const FIRST_ROWS = 11;
const ROOM_FOR_MORE = { paddingBottom: TOUCH.main };

const ProductRow = memo(function ProductRow({ product, onChoose }) {
	return <Row title={product.name} detail={product.sku} onPress={() => onChoose(product)} />;
});

function Remark({ isSearching, found, isReady }) {
	if (isReady && found === 0) {
		return !isSearching ? (
			<Empty
				icon="pricetag-outline"
				title="No products yet"
				hint="A supervisor adds them in Admin."
			/>
		) : (
			<Empty icon="search-outline" title="No match" hint="Try fewer words, or part of the SKU." />
		);
	}
	if (isReady && found < MOST_RESULTS) return null;
	return (
		<Txt center tone="soft" style={REMARK}>
			{isReady ? "Type more to find the others." : "Still reading the catalogue…"}
		</Txt>
	);
}

const showsTheSame = ({ products: before, ...rest }, { products: after, ...next }) =>
	shallow(before, after) && shallow(rest, next);

const Results = memo(function Results({ products, scrolled, onScroll, onChoose, ...remark }) {
	// Each key redraws every row there is, so those out of sight wait until the list is scrolled.
	const shown = scrolled ? products : products.slice(0, FIRST_ROWS);
	return (
		<Scroll
			onScroll={onScroll}
			scrollEventThrottle={16}
			contentContainerStyle={shown.length < products.length && ROOM_FOR_MORE}
		>
			{shown.map((product, position) => (
				// By position, so that a key changes the rows' text instead of building them anew.
				<ProductRow key={position} product={product} onChoose={onChoose} />
			))}
			<Remark found={products.length} {...remark} />
		</Scroll>
	);
}, showsTheSame);

function Matches({ firstIds, onlyIds, onChoose }) {
	const { query, search, scrolled, listKey, onScroll } = useListSearch();
	const { products, isReady, remember } = useProductSearch(query, firstIds, onlyIds);
	const choose = useLatest((product) => {
		onChoose(product);
		remember(product);
	});
	return (
		<>
			<SearchBox autoFocus value={query} onChange={search} style={SEARCH_BOX} />
			<Results
				key={listKey}
				products={products}
				scrolled={scrolled}
				onScroll={onScroll}
				isSearching={query.trim() !== ""}
				isReady={isReady}
				onChoose={choose}
			/>
		</>
	);
}

/**
 * `onChoose(product)` is called on a tap. The products of `firstIds` lead, and `onlyIds` narrows
 * the choice; keep both arrays between renders. The other props are a Dialog's, `scan` among them.
 */
export default function ProductChooser({
	title = "Product",
	firstIds,
	onlyIds,
	onChoose,
	children,
	...dialog
}) {
	return (
		<Dialog list title={title} {...dialog}>
			<Matches firstIds={firstIds} onlyIds={onlyIds} onChoose={onChoose} />
			{children}
		</Dialog>
	);
}
