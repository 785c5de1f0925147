// The parts of the hub.
export { default as ScannedDialog } from "./ScannedDialog";
