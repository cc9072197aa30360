import "@expo/metro-runtime";
import { start } from "@/start";
import { getDevServerUrl } from "./dev-server-url";

start({ serverUrl: getDevServerUrl() });
