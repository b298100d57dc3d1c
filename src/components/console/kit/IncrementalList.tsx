import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/components/kit/Button";
import { StatusCard } from "@/src/components/kit/StatusCard";

interface IncrementalListProps<Item> {
  items: readonly Item[];
  pageSize: number;
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders search results one page at a time. */
export function IncrementalList<Item>({
  items,
  pageSize,
  children,
}: IncrementalListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  if (items.length === 0) {
    return (
      <StatusCard
        icon="search-outline"
        title={t("console.list.emptyTitle")}
        message={t("console.list.emptyMessage")}
      />
    );
  }
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          variant="secondary"
          label={t("console.list.showMore", { remainingCount: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
