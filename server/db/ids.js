// Record ids. They rise with time, so new rows land at the end of an index however large it is.
export { v7 as newId } from "uuid";
