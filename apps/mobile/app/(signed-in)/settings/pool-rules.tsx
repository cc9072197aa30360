export { PoolRulesScreen as default } from "@/features/pool-rules/PoolRulesScreen";
