import { queryOptions } from "@tanstack/react-query";
import {
  issueDiplomaEndpoint,
  listDiplomasEndpoint,
  renameDiplomaEndpoint,
  type Diploma,
} from "@tonada/core/contract/diploma";
import { callEndpoint, sendAuthorizedRequest } from "./client";
import { queryClient } from "./queryClient";

export const diplomasQuery = queryOptions({
  queryKey: ["diplomas"],
  queryFn: async () => (await callEndpoint(listDiplomasEndpoint, {})).diplomas,
});

export async function issueDiploma(levelId: number, fullName: string): Promise<void> {
  await callEndpoint(issueDiplomaEndpoint, { body: { levelId, fullName } });
  await queryClient.invalidateQueries({ queryKey: diplomasQuery.queryKey });
}

export async function renameDiploma(id: string, fullName: string): Promise<void> {
  await callEndpoint(renameDiplomaEndpoint, { params: { id }, body: { fullName } });
  await queryClient.invalidateQueries({ queryKey: diplomasQuery.queryKey });
}

export async function fetchDiplomaPdf({ pdfUrl }: Diploma): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(
    await sendAuthorizedRequest<ArrayBuffer>({ url: pdfUrl, responseType: "arraybuffer" }),
  );
}
