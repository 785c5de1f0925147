// Where a phone keeps its working set.
export { default as bulkStore } from "@react-native-async-storage/async-storage";
