// The parts of the supervisor's screens.
export { default as AdminFrame } from "./AdminFrame";
export { default as ConnectCard } from "./ConnectCard";
export { default as FirstSteps } from "./FirstSteps";
export { default as FormFrame } from "./FormFrame";
export { default as ListFrame } from "./ListFrame";
export { default as LoadFailure } from "./LoadFailure";
export { default as Progress } from "./Progress";
export { default as RecordSummary } from "./RecordSummary";
export { default as Retirement } from "./Retirement";
export { default as screenOfKind } from "./screenOfKind";
export { BlockedMembers, LastBackup } from "./Upkeep";
export { TableHead, TableRow } from "./Table";
