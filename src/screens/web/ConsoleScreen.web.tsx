import { queryOptions, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";

// The dynamic import makes a separate chunk. Unlike `lazy`, a query can retry a failed download.
const consoleModuleQuery = queryOptions({
  queryKey: ["consoleModule"],
  queryFn: () => import("./ConsoleRouter"),
  persister: undefined,
  staleTime: "static",
});

export function ConsoleScreen(): ReactNode {
  const query = useQuery(consoleModuleQuery);
  if (!query.data) {
    return (
      <Screen width="form" isCentered>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const { ConsoleRouter } = query.data;
  return <ConsoleRouter />;
}
