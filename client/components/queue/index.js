// The list behind the unsynced badge.
export { default as ActionNames } from "./ActionNames";
export { default as LeftBehind } from "./LeftBehind";
export { default as LeftBehindBanner } from "./LeftBehindBanner";
export { default as QueuedAction } from "./QueuedAction";
