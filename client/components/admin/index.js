// The parts of the supervisor's screens.
export { default as AdminFrame } from "./AdminFrame";
