// How an app and a server tell whether they understand each other.

export const APP_LEVEL_HEADER = "app-level";

/** Raise this when an app that is already installed would misread the server, or be misread by it. */
export const APP_LEVEL = 2;
