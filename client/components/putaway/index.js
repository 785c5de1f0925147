// The parts of put-away.
export { default as ReceiptWork } from "./ReceiptWork";
