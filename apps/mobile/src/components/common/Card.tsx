import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useHasTightMargins } from "../../hooks/useScreenSpace";
import { AppText } from "./AppText";
import { type Glyph, Icon } from "./Icon";

/** Renders `children` with a divider between each pair. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="border-t border-divider" />}
          {row}
        </Fragment>
      ))}
    </>
  );
}

export function Card({ children }: { children: ReactNode }): ReactElement {
  const paddingClass = useHasTightMargins() ? "px-2.5" : "px-4";
  return (
    <View className={`rounded-card border border-divider bg-surface ${paddingClass}`}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

type LabeledCardProps = { glyph: Glyph; label: string; children: ReactNode };

export function LabeledCard({ glyph, label, children }: LabeledCardProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1.5 px-1 pt-1">
        <Icon glyph={glyph} size={14} tone="secondary" />
        <AppText role="heading" size="caption" tone="secondary" className="shrink uppercase">
          {label}
        </AppText>
      </View>
      <Card>{children}</Card>
    </View>
  );
}
