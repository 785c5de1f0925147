// Components and weights of an order.
export { default as WeighingSections } from "./WeighingSections";
