import { router } from "expo-router";

/** The first customer is the proposed survivor. */
export function openMerge([firstId, secondId]: string[]): void {
  router.push({ pathname: "/settings/duplicates/merge", params: { firstId, secondId } });
}
