// The parts of the scale screen.
export { default as KeyedWeight } from "./KeyedWeight";
export { default as LiveWeight } from "./LiveWeight";
export { default as ScaleSetup } from "./ScaleSetup";
