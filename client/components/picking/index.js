// The parts of picking.
export { default as PickWalk } from "./PickWalk";
export { default as RouteSettings } from "./RouteSettings";
