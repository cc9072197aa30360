export { NewImportScreen as default } from "@/features/imports/wizard/NewImportScreen";
