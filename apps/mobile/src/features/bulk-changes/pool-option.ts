import type { Option } from "@/components/controls/options";
import { NO_OWNER_OPTION } from "../ownership/owner-options";

/** Has a value of its own, so that an untouched field never releases customers. */
export const POOL_OPTION: Option = {
  ...NO_OWNER_OPTION,
  value: "pool",
  detail: "In the pool, where anyone can read and claim them",
};
