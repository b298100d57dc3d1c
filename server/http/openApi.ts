import { errorBodySchema, type Endpoint } from "@tonada/core/contract/endpoint";
import { z } from "zod";
import packageJson from "../package.json";

type JsonSchema = z.core.JSONSchema.BaseSchema;

function convertSchema(schema: z.ZodType, io: "input" | "output"): JsonSchema {
  return z.toJSONSchema(schema, { io, unrepresentable: "any" });
}

function describeParameters(schema: z.ZodObject | undefined, location: "path" | "query"): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema, "input");
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeRequestBody({ body, fileField }: Endpoint): object | undefined {
  if (!body && !fileField) return undefined;
  const schema = convertSchema(body ?? z.object({}), "input");
  if (!fileField) return { required: true, content: { "application/json": { schema } } };
  const formSchema = {
    ...schema,
    properties: { ...schema.properties, [fileField]: { type: "string", format: "binary" } },
    required: [...(schema.required ?? []), fileField],
  };
  return { required: true, content: { "multipart/form-data": { schema: formSchema } } };
}

function describeJsonResponse(description: string, schema: z.ZodType): object {
  return {
    description,
    content: { "application/json": { schema: convertSchema(schema, "output") } },
  };
}

function describeOperation(endpoint: Endpoint): object {
  const success = endpoint.response
    ? { 200: describeJsonResponse("Success", endpoint.response) }
    : { "2XX": { description: "No content, a file or a page" } };
  return {
    summary: endpoint.summary,
    security: endpoint.access === "public" ? [] : [{ accessToken: [endpoint.access] }],
    parameters: [
      ...describeParameters(endpoint.params, "path"),
      ...describeParameters(endpoint.query, "query"),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: { ...success, default: describeJsonResponse("Error", errorBodySchema) },
  };
}

export function buildOpenApiDocument(endpoints: readonly Endpoint[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Tonada API", version: packageJson.version },
    components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    paths,
  };
}
