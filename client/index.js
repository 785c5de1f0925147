// The app's entry point.
import { registerRootComponent } from "expo";
import App from "./app/App";

registerRootComponent(App);
