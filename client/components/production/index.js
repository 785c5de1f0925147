// Production orders: their list, their sections and steps, and the Kanban board.
export { default as BoardColumn } from "./BoardColumn";
export { default as BulkBar } from "./BulkBar";
export { default as OrderCards } from "./OrderCards";
export { default as OrderFilterBar } from "./OrderFilterBar";
export { default as OrderPane } from "./OrderPane";
export { default as OrderTask } from "./OrderTask";
export { default as StepButtons } from "./StepButtons";
