// The parts of the inventory screens.
export { default as CountCard, CountFacts } from "./CountCard";
export { default as CountGone } from "./CountGone";
export { default as LocationList } from "./LocationList";
export { default as Review } from "./Review";
export { default as Shelf } from "./Shelf";
