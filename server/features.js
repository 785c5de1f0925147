// Every feature's routes.
import { actionRoutes } from "./actions/routes.js";
import { authRoutes } from "./companies/signInRoutes.js";
import { companyRoutes } from "./companies/routes.js";
import { containerRoutes } from "./containers/routes.js";
import { countRoutes } from "./counts/routes.js";
import { demoRoutes } from "./demo/routes.js";
import { pickingRoutes } from "./picking/routes.js";
import { productionRoutes } from "./production/routes.js";
import { putawayRoutes } from "./putaway/routes.js";
import { holdRoutes } from "./recall/holdRoutes.js";
import { recallRoutes } from "./recall/routes.js";
import { catalogueRoutes } from "./records/routes.js";
import { refusedRoutes } from "./refused/routes.js";
import { movementFeedRoute } from "./reports/movementFeed.js";
import { movementRoutes } from "./reports/movements.js";
import { productionReportRoutes } from "./reports/production.js";
import { stockRoutes } from "./stock/routes.js";
import { batchRoute } from "./sync/batch.js";
import { syncRoutes } from "./sync/routes.js";
import { fileRoutes } from "./files/routes.js";

export const FEATURES = [
	authRoutes,
	companyRoutes,
	demoRoutes,
	catalogueRoutes,
	stockRoutes,
	containerRoutes,
	productionRoutes,
	countRoutes,
	pickingRoutes,
	putawayRoutes,
	holdRoutes,
	recallRoutes,
	actionRoutes,
	refusedRoutes,
	movementRoutes,
	movementFeedRoute,
	productionReportRoutes,
	fileRoutes,
	syncRoutes,
	// Last, since it offers the writes of all the others.
	batchRoute,
];
