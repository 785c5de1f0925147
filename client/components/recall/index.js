// The parts of holds and recalls.
export { default as HoldAllButton } from "./HoldAllButton";
export { default as HoldCard } from "./HoldCard";
export { default as HoldDialog } from "./HoldDialog";
export { default as RecalledLot } from "./RecalledLot";
export { default as WhyDialog } from "./WhyDialog";
