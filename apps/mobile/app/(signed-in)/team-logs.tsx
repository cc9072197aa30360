export { TeamLogsScreen as default } from "@/features/work-logs/TeamLogsScreen";
