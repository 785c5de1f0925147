// The log: lines of JSON, built only from fields that cannot hold a password or a token.
import { LogController } from "fastify";

const SERIALIZERS = {
	// The route's pattern, since an address can hold the set-up token.
	req: ({ method, routeOptions, ip }) => ({ method, route: routeOptions?.url, ip }),
	// Not an error's other fields, in which PostgreSQL quotes whole rows.
	err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

class OneLineARequest extends LogController {
	incomingRequest() {}

	requestCompleted(error, request, { statusCode: status, elapsedTime }) {
		const { companyId, userId } = request.actor ?? {};
		const line = { req: request, status, ms: Math.round(elapsedTime), companyId, userId };
		if (error) request.log.error({ ...line, err: error }, "answer failed");
		else if (status === 429) request.log.warn(line, "request throttled");
		else request.log.debug(line, "request");
	}
}

/** Fastify's options for `logger`, which is pino's options or false. */
export const loggingOptions = (logger) => ({
	logger: logger && { ...logger, serializers: SERIALIZERS },
	logController: new OneLineARequest(),
});
