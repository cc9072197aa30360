export { WatchListScreen as default } from "@/features/watch/WatchListScreen";
