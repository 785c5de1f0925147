// What the queue needs from the device that it runs on.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes } from "expo-crypto";
import { bulkStore } from "./bulkStore";

/** From random bytes, since a plain-HTTP page has no `randomUUID`. */
const newId = () =>
	Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");

export const device = { storage: AsyncStorage, bulkStore, newId, now: () => Date.now() };
