import StarIcon from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { showErrorToast } from "@/components/overlays/feedback";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import type { Customer } from "../customers/customer-queries";
import { buildWatchWrite } from "../customers/customer-writes";

export function WatchButton({ customer, size }: { customer: Customer; size?: number }): ReactNode {
  const submitWrite = useSubmitWrite();
  const { name, watched } = customer;
  return (
    <IconButton
      icon={StarIcon}
      size={size}
      color={watched ? "star" : "muted"}
      fill={watched ? "star-fill" : undefined}
      label={`${watched ? "Unwatch" : "Watch"} ${name}`}
      onPress={() => submitWrite(buildWatchWrite(customer, !watched)).catch(showErrorToast)}
    />
  );
}
