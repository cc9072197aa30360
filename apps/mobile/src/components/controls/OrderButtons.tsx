import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useIsOnline } from "@/lib/offline/connectivity";
import { IconButton } from "./IconButton";

type OrderButtonsProps<Item> = {
  name: string;
  item: Item;
  items: readonly Item[];
  isBusy: boolean;
  onReorder: (items: Item[]) => unknown;
};

/** Swaps `item` with the one before or after it. */
export function OrderButtons<Item>({
  name,
  item,
  items,
  isBusy,
  onReorder,
}: OrderButtonsProps<Item>): ReactNode {
  const isDisabled = !useIsOnline() || isBusy;
  const index = items.indexOf(item);
  const moveItem = (newIndex: number): unknown => {
    const reordered = items.filter((other) => other !== item);
    reordered.splice(newIndex, 0, item);
    return onReorder(reordered);
  };
  return (
    <>
      <IconButton
        icon={ArrowUpIcon}
        size={18}
        label={`Move ${name} up`}
        isDisabled={isDisabled || index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        icon={ArrowDownIcon}
        size={18}
        label={`Move ${name} down`}
        isDisabled={isDisabled || index === items.length - 1}
        onPress={() => moveItem(index + 1)}
      />
    </>
  );
}
