export { WorkLogScreen as default } from "@/features/work-logs/WorkLogScreen";
