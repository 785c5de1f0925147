// A zustand store that is kept in AsyncStorage with its format version.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const persistedStore = (name, initial) =>
	create(
		persist(() => initial, {
			name,
			version: 1,
			storage: createJSONStorage(() => AsyncStorage),
			skipHydration: true,
		}),
	);
