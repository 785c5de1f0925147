// Where a phone keeps its working set. On Android, a multiSet is one SQLite transaction already.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { withWholeWrites } from "./wholeWrites";

export const bulkStore = Platform.OS === "ios" ? withWholeWrites(AsyncStorage) : AsyncStorage;
