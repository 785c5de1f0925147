// The parts of the import and export screen.
export { default as ChosenFile } from "./ChosenFile";
export { default as FileGuide } from "./FileGuide";
export { default as ImportActions } from "./ImportActions";
export { default as ImportErrors } from "./ImportErrors";
export { default as ImportPreview } from "./ImportPreview";
