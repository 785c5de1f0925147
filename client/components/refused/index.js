export { default as BookDialog } from "./BookDialog";
export { default as DismissDialog } from "./DismissDialog";
export { default as RefusedBanner } from "./RefusedBanner";
export { default as RefusedRow } from "./RefusedRow";
