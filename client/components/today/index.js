// The morning meeting, on Admin's overview.
export { default as Today } from "./Today";
