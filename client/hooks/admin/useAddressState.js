// A list's tab or search, kept in the page's address so that it outlasts a reload.
import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDebounced } from "../ui/useDebounced";

/** Like `useState`, for a string under the route's parameter `name`. */
export function useAddressState(name, initial) {
	const navigation = useNavigation();
	const kept = useRoute().params?.[name] ?? initial;
	const [value, setValue] = useState(kept);
	const settled = useDebounced(value);
	useEffect(() => {
		if (settled === kept) return;
		navigation.setParams({ [name]: settled === initial ? undefined : settled });
	}, [navigation, name, initial, kept, settled]);
	return [value, setValue];
}
