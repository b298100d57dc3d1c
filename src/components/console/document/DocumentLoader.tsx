import { useQuery } from "@tanstack/react-query";
import type { DocumentEndpoints, EditorDocument } from "@tonada/core/contract/editor/document";
import { useId, type ReactNode } from "react";
import { getDocumentQuery } from "@/src/api/editor";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenBody } from "@/src/components/kit/Screen";

interface DocumentLoaderProps<Content> {
  endpoints: DocumentEndpoints<Content>;
  id: string;
  /** With it, an id that does not exist yet opens as a new document. */
  emptyContent?: Content;
  children: (document: EditorDocument<Content>) => ReactNode;
}

export function DocumentLoader<Content>({
  endpoints,
  id,
  emptyContent,
  children,
}: DocumentLoaderProps<Content>): ReactNode {
  const options = getDocumentQuery(endpoints, id, emptyContent);
  // The same document may be open lower in the stack, where its cached copy is outdated.
  const query = useQuery({ ...options, queryKey: [...options.queryKey, useId()] });
  if (query.data) return children(query.data);
  return (
    <ScreenBody width="form" isCentered>
      <QueryView query={query}>{children}</QueryView>
    </ScreenBody>
  );
}
