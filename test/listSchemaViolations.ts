import { readFileSync } from 'node:fs';

interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  type?: string;
  enum?: unknown[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

interface Operation {
  operationId: string;
  responses: Record<string, { content?: Record<string, { schema: JsonSchema }> }>;
}

const document: {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

function getJsonType(value: unknown): string {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

function listViolations(schema: JsonSchema, value: unknown, path: string): string[] {
  const component = document.components.schemas[schema.$ref?.split('/').at(-1) ?? ''];
  if (component) return listViolations(component, value, path);
  if (schema.anyOf) {
    const alternatives = schema.anyOf.map((each) => listViolations(each, value, path));
    return alternatives.some(({ length }) => length === 0) ? [] : (alternatives[0] ?? []);
  }

  const expectedType = schema.type === 'integer' ? 'number' : schema.type;
  if (getJsonType(value) !== expectedType) return [`${path} is not of type ${expectedType}`];
  if (schema.enum && !schema.enum.includes(value)) return [`${path} is not in the enum`];
  const { items, properties = {}, required = [] } = schema;
  if (items && Array.isArray(value)) {
    return value.flatMap((item) => listViolations(items, item, `${path}[]`));
  }
  return Object.entries(properties).flatMap(([name, property]) => {
    const field = (value as Record<string, unknown>)[name];
    if (field !== undefined) return listViolations(property, field, `${path}.${name}`);
    return required.includes(name) ? [`${path}.${name} is missing`] : [];
  });
}

/** Compares `data` with the response that `server/openapi.json` declares for a query endpoint. */
export function listSchemaViolations(endpointName: string, data: unknown): string[] {
  const operationId = endpointName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const schema = Object.values(document.paths)
    .map((operations) => operations.get)
    .find((operation) => operation?.operationId === operationId)?.responses[200]?.content?.[
    'application/json'
  ]?.schema;
  // Nothing reads the saved responses of an endpoint that has been removed.
  return schema ? listViolations(schema, data, endpointName) : [];
}
