// What picking, containers and put-away share.
export { default as DocumentList } from "./DocumentList";
export { default as LineRow } from "./LineRow";
export { default as NotOnDevice } from "./NotOnDevice";
export { expiryText, insideText, stockFacts } from "./stockWords";
