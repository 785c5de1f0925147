// Every failure leaves as `{code, message}`.
import { Refusal } from "../../rules/refusal.js";
import { generalRefusals } from "../../rules/refusals/general.js";

const megabytes = (bytes) => `${bytes / 1024 / 1024} MB`;

function refusalFor(error, request) {
	if (error instanceof Refusal) return error;
	if (error.statusCode === 413) {
		return generalRefusals.tooLarge(megabytes(request.routeOptions.bodyLimit));
	}
	if (error.statusCode === 429) return generalRefusals.tooManyTries();
	const isRequestFault = error.statusCode >= 400 && error.statusCode < 500;
	return isRequestFault ? generalRefusals.malformed(error.message) : null;
}

export function answerError(error, request, reply) {
	const refusal = refusalFor(error, request);
	if (refusal) return reply.code(refusal.status).send(refusal.toJSON());
	request.log.error({ req: request, err: error }, "request failed");
	return reply.code(500).send({ code: "server_error", message: "The server failed. Try again" });
}
