// The text of a search box above a list. Each new text starts the list at its top, where the best
// matches are.
import { useState } from "react";

/** Give the list `listKey` as its key, and `onScroll`. */
export function useListSearch() {
	const [query, setQuery] = useState("");
	const [scrolled, setScrolled] = useState(false);
	const [listKey, setListKey] = useState(0);
	function search(text) {
		setQuery(text);
		if (scrolled) setListKey(listKey + 1);
		setScrolled(false);
	}
	const onScroll = ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0);
	return { query, search, scrolled, listKey, onScroll };
}
