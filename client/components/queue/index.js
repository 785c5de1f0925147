// The list behind the unsynced badge.
export { default as QueuedAction } from "./QueuedAction";
