export { BoardRoute as default } from "@/features/shell/AnimatedRoutes";
