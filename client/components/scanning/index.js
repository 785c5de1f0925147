// Scanning: the wedge, the camera and the bar that says what to scan.
export { default as ScanDock } from "./ScanDock";
export { default as Wedge } from "./Wedge";
