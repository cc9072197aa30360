export { DuplicatesScreen as default } from "@/features/duplicates/DuplicatesScreen";
