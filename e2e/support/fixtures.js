// Tests of the browser alone have the scenarios' fixtures.
export * from "../../test/drivers/fixtures.js";
