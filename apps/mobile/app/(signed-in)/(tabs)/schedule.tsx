export { ScheduleRoute as default } from "@/features/shell/AnimatedRoutes";
