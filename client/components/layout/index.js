// The frames that screens and dialogs are built in.
export { default as Chooser } from "./Chooser";
export { default as Confirm } from "./Confirm";
export { default as Dialog } from "./Dialog";
export { default as DialogHost } from "./DialogHost";
export { default as EntryCard } from "./EntryCard";
export { default as LabelDialog } from "./LabelDialog";
export { default as LocationChooser } from "./LocationChooser";
export { default as LotField } from "./LotField";
export { default as ProductChooser } from "./ProductChooser";
export { default as QuantityDialog } from "./QuantityDialog";
export { default as Screen } from "./Screen";
export { default as SkippedDialog } from "./SkippedDialog";
