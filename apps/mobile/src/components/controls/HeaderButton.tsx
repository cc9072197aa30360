import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useHasMultipleColumns } from "../layout/Grid";
import { Button } from "./Button";
import { IconButton } from "./IconButton";

type HeaderButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  isDisabled?: boolean;
};

/** A header's secondary action. It shows its label only where several fit beside the title. */
export function HeaderButton(props: HeaderButtonProps): ReactNode {
  return useHasMultipleColumns() ? (
    <Button variant="secondary" {...props} />
  ) : (
    <IconButton {...props} />
  );
}
