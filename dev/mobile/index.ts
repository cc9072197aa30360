import "@expo/metro-runtime";
import { start } from "@/start";
import { getDevServerUrl } from "./dev-server-url";
import { socketPushChannel } from "./socket-push-channel";

start({ serverUrl: getDevServerUrl(), push: socketPushChannel });
