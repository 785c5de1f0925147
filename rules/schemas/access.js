// What setting up a company, signing in and changing a password take.
import * as z from "zod";
import { isTimeZone } from "../time.js";
import * as field from "./fields.js";

export const signInSchema = z.object({
	serverName: field.name.toLowerCase(),
	email: field.name.toLowerCase(),
	password: z.string("is required").min(1, "is required").max(200, "is too long"),
});

export const passwordChangeSchema = z.object({
	currentPassword: signInSchema.shape.password,
	newPassword: field.password,
});

export const companySchema = z.object({
	serverName: field.serverName,
	name: field.name,
	supervisorName: field.name.optional(),
	email: field.email,
	password: field.password,
	timeZone: field.name.refine(isTimeZone, "is not a time zone such as Europe/Berlin").optional(),
});
