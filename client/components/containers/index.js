// The parts of the container view.
export { default as ContainerFinder } from "./ContainerFinder";
export { default as ContainerWork } from "./ContainerWork";
