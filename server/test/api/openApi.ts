import document from '../../openapi.json';

function resolveReference(_key, value) {
  return value?.$ref ? document.components.schemas[value.$ref.split('/').at(-1)] : value;
}

function createParameterSchema(parameters, location) {
  const entries = parameters
    .filter(parameter => parameter.in === location)
    .map(({name, schema}) => [name, schema]);
  return {properties: Object.fromEntries(entries)};
}

function describeOperation(path, method, {operationId, parameters = [], requestBody}) {
  const body = requestBody?.content['application/json']?.schema;
  const files = requestBody?.content['multipart/form-data']?.schema;
  const properties = {
    params: createParameterSchema(parameters, 'path'),
    query: createParameterSchema(parameters, 'query'),
    ...(body && {body}),
    ...(files && {files: {properties: files.properties}}),
  };
  const hasIdField = JSON.stringify(properties).includes('"uuid"');
  return {operationId, method, path, hasIdField, inputSchema: {properties}};
}

/** Every operation of openapi.json. `inputSchema` describes an input: `{params, query, body, files}`. */
export const OPERATIONS = Object.entries(
  JSON.parse(JSON.stringify(document.paths, resolveReference)),
).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => describeOperation(path, method, operation)),
);

export const hasType = (schema, type) => [schema.type].flat().includes(type);

const listVariants = schema => (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];
const getVariantType = schema => schema.properties?.type?.enum[0];

export const MUTATION_TYPES = listVariants(
  document.components.schemas.SyncRequest.properties.mutations.items,
).flatMap(variant => getVariantType(variant) ?? []);

/** Returns `{path, schema}` of each typed value that `schema` allows, with index 0 for the items of an array. */
export function listFields(schema, selectVariants = variants => variants, path = []) {
  return selectVariants(listVariants(schema), path).flatMap(variant => {
    const children = variant.items ? [[0, variant.items]] : Object.entries(variant.properties ?? {});
    return [
      ...(variant.type ? [{path, schema: variant}] : []),
      ...children.flatMap(([key, child]) => listFields(child, selectVariants, [...path, key])),
    ];
  });
}

export const getValue = (input, path) => path.reduce((value, key) => value?.[key], input);

/** Returns a copy of `input` that has `value` at `path`. */
export function replaceValue(input, [key, ...otherKeys], value) {
  const child = otherKeys.length > 0 ? replaceValue(input[key], otherKeys, value) : value;
  return Object.assign(Array.isArray(input) ? [...input] : {...input}, {[key]: child});
}

/** Returns the fields whose parent exists in `input`, including the optional ones that it omits. */
export function listInputFields({inputSchema}, input) {
  const selectVariants = (variants, path) =>
    variants.filter(
      variant => variants.length === 1 || getVariantType(variant) === getValue(input, path)?.type,
    );
  return listFields(inputSchema, selectVariants).filter(({path}) => getValue(input, path.slice(0, -1)));
}
