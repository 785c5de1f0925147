// Components and weights of an order.
export { default as ComponentsSection } from "./ComponentsSection";
export { default as MassFigures } from "./MassFigures";
export { default as ScalePanel, WEIGHT_UNITS } from "./ScalePanel";
export { default as WeighingTask } from "./WeighingTask";
export { default as WeightSection } from "./WeightSection";
