import MergeIcon from "lucide-react-native/icons/merge";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { useTheme } from "@/components/theme/use-theme";
import { useHasRole } from "@/lib/session/account-context";
import { openMerge } from "../duplicates/open-merge";
import type { CustomerSelection } from "./use-customer-selection";

export function SelectionHeaderActions({ selection }: { selection: CustomerSelection }): ReactNode {
  const { tw } = useTheme();
  const isManager = useHasRole("manager");
  const { customerIds = [] } = selection.request;
  const mergeSelection = (): void => {
    selection.stop();
    openMerge(customerIds);
  };
  return (
    <View style={tw`flex-row gap-2`}>
      {isManager && customerIds.length === 2 && (
        <Button variant="secondary" icon={MergeIcon} label="Merge" onPress={mergeSelection} />
      )}
      <Button variant="secondary" label="Done" onPress={selection.stop} />
    </View>
  );
}
