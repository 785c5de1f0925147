// Components and weights of an order.
export { default as WeighingSections } from "./WeighingSections";
export { default as ScalePanel } from "./ScalePanel";
