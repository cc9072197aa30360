import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/display/Notice";
import { describeHeldWork } from "./held-work";
import { useHeldWorkQuery } from "./leaver-queries";

export function HeldWorkNotice({ userId }: { userId: string }): ReactNode {
  const { data: work } = useHeldWorkQuery(userId);
  const description = work && describeHeldWork(work);
  if (!description) return null;
  return (
    <Notice message="Still holds work" detail={description}>
      <Button
        variant="secondary"
        label="Share out"
        onPress={() => router.push(`/settings/users/${userId}/deactivate`)}
      />
    </Notice>
  );
}
