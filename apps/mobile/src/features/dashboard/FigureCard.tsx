import type { PropsWithChildren, ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/display/Card";
import { useTheme } from "@/components/theme/use-theme";

type FigureCardProps = PropsWithChildren<{ title: string; onOpenList?: () => void }>;

export function FigureCard({ title, onOpenList, children }: FigureCardProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Card
      title={title}
      style={tw`grow`}
      action={
        onOpenList && (
          <Button
            variant="link"
            label="Open list"
            accessibilityLabel={`Open list: ${title}`}
            onPress={onOpenList}
          />
        )
      }
    >
      {children}
    </Card>
  );
}
