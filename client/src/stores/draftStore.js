// What has been entered for orders' output and not sent yet, by owner and order. It outlasts a restart.
import { persistedStore } from "../../services/device/persistedStore";

export const useDraftStore = persistedStore("drafts", { byOwner: {} });
