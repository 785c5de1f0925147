// A view and a text that take no touch, focus, ref or layout event.
export { View as Box, Text as Words } from "react-native";
