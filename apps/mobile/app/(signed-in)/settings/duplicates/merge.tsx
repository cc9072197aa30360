export { MergeScreen as default } from "@/features/duplicates/MergeScreen";
