import "@expo/metro-runtime";
import { getServerUrl } from "./src/lib/platform/server-url";
import { start } from "./src/start";

start({ serverUrl: getServerUrl() });
