// Derives variants of a valid request from the route's schemas. Each variant changes one field.
import { LIMITS } from '@padel/core/limits.ts';
import { getRouteSchema } from '../../src/http/registerRoutes.ts';
import { buildTbilisiTime, FRIDAY } from './slots.ts';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const INVALID_DATES = ['2027-02-29', '2027-04-31', '2027-13-01', '0000-01-01', '9999-12-31'];
const EXTREME_DATES = ['2000-01-01', '2028-02-29', '2099-12-31'];

/** A string has the first format whose `sample` matches its pattern. */
const STRING_FORMATS = [
  { sample: 'text', invalidValues: [], extremeValues: ['a'.repeat(200)] },
  { sample: UNKNOWN_ID, invalidValues: ['1'], extremeValues: [UNKNOWN_ID] },
  { sample: FRIDAY, invalidValues: INVALID_DATES, extremeValues: EXTREME_DATES },
  {
    sample: buildTbilisiTime(FRIDAY, '18:00'),
    invalidValues: [
      ...INVALID_DATES.map((date) => buildTbilisiTime(date, '18:00')),
      ...['24:00:00Z', '23:59:60Z', '18:00:00', '18:00:00+99:00'].map(
        (time) => `${FRIDAY}T${time}`,
      ),
    ],
    extremeValues: ['2000-01-01T00:00+14:00', '2099-12-31T23:30-14:00', `${FRIDAY}T14:00:00.001Z`],
  },
  {
    sample: '1',
    invalidValues: ['-1', '0.5', '1e3', '2147483648', '9'.repeat(30)],
    extremeValues: ['0', '9999999'],
  },
];

const PLAIN_TEXT = {
  sample: 'text',
  invalidValues: [],
  extremeValues: [
    ' ',
    '__proto__',
    `<b>=1+1</b> '";-- {{count}} $1 %_\\`,
    '🎾'.repeat(LIMITS.nameLength / 2),
    'ა'.repeat(LIMITS.freeTextLength),
    UNKNOWN_ID,
  ],
};

const getStringFormat = ({ pattern }) =>
  STRING_FORMATS.find(({ sample }) => pattern && new RegExp(pattern, 'u').test(sample)) ??
  PLAIN_TEXT;
const getItemSchema = (schema) => schema.prefixItems?.[0] ?? schema.items;
const unwrapNullable = (schema) => schema.anyOf?.find(({ type }) => type !== 'null') ?? schema;
const listBounds = (schema) =>
  schema.enum ?? [schema.minimum ?? schema.multipleOf ?? 0, schema.maximum ?? 2 ** 31];

/** Returns a valid value for a field that the request omits. */
function buildSample(nullableSchema) {
  const schema = unwrapNullable(nullableSchema);
  if (schema.type === 'object') {
    const names = schema.required ?? [];
    return Object.fromEntries(names.map((name) => [name, buildSample(schema.properties[name])]));
  }
  if (schema.type === 'array')
    return Array(schema.minItems ?? 0).fill(buildSample(getItemSchema(schema)));
  if (schema.type === 'boolean') return true;
  return schema.type === 'string' && !schema.enum
    ? getStringFormat(schema).sample
    : listBounds(schema)[0];
}

/** Returns `invalidValues`, which no route may accept, and `extremeValues`, which a route may. */
function listValues(schema, value, isJson) {
  if (schema.type === 'object') return { invalidValues: ['text', 1], extremeValues: [{}, []] };
  if (schema.type === 'boolean')
    return { invalidValues: ['true', 1, null], extremeValues: [true, false] };
  if (schema.type === 'array') {
    const repeatItem = (itemCount) =>
      Array(itemCount).fill(value[0] ?? buildSample(getItemSchema(schema)));
    return {
      invalidValues: ['text', { length: 1 }, [null], repeatItem(1000)],
      extremeValues: [[], repeatItem(2), repeatItem(schema.maxItems)],
    };
  }
  if (schema.type === 'string') {
    const { invalidValues, extremeValues } = schema.enum
      ? { invalidValues: ['constructor'], extremeValues: schema.enum }
      : getStringFormat(schema);
    const oversizedText = 'a'.repeat(LIMITS.freeTextLength + 1);
    const jsonValues = isJson ? ['a\ud800', 1, ['text']] : [];
    return {
      invalidValues: [...invalidValues, 'a\0b', oversizedText, ...jsonValues],
      extremeValues,
    };
  }
  return {
    invalidValues: ['1', -(2 ** 31), 2 ** 53, 1e308],
    extremeValues: [...new Set([...listBounds(schema), -1, 0, 0.5, 2 ** 31])],
  };
}

function listVariants(nullableSchema, currentValue, isJson) {
  const schema = unwrapNullable(nullableSchema);
  const value = currentValue ?? buildSample(schema);
  const { invalidValues, extremeValues } = listValues(schema, value, isJson);
  const ownVariants = [
    ...invalidValues,
    ...extremeValues,
    ...(nullableSchema.anyOf ? [null] : []),
  ].map((fieldValue, index) => ({
    path: [],
    fieldValue,
    value: fieldValue,
    isInvalid: index < invalidValues.length,
  }));
  const isArray = schema.type === 'array';
  const childSchemas = isArray ? { 0: getItemSchema(schema) } : (schema.properties ?? {});
  const childVariants = Object.entries(childSchemas).flatMap(([key, childSchema]) =>
    listVariants(childSchema, value[key], isJson).map((variant) => ({
      ...variant,
      path: [key, ...variant.path],
      value: isArray ? [variant.value, ...value.slice(1)] : { ...value, [key]: variant.value },
    })),
  );
  return [...ownVariants, ...childVariants];
}

/** A number in a URL is a string, whose bounds only the schema of the parsed value has. */
function listParsedBounds({ properties }, value) {
  return Object.entries(properties)
    .filter(([, { type }]) => type === 'number' || type === 'integer')
    .flatMap(([name, schema]) =>
      listBounds(schema).map((fieldValue) => ({
        path: [name],
        fieldValue,
        value: { ...value, [name]: fieldValue },
      })),
    );
}

/** Returns the JSON Schemas of the route's `params`, `query` and `body`. */
export function listPartSchemas(routeKey) {
  const schemas = getRouteSchema(routeKey);
  return ['params', 'query', 'body'].flatMap((part) => {
    const converter = schemas[part]?.['~standard'].jsonSchema;
    if (!converter) return [];
    const options = { target: 'draft-2020-12' };
    const isJson = part === 'body';
    const parsedSchema = isJson ? undefined : converter.output(options);
    return { part, isJson, schema: converter.input(options), parsedSchema };
  });
}

/** Returns `{ part, path, fieldValue, value, isInvalid }` items. `value` replaces `input[part]`. */
export function listInputVariants(partSchemas, input) {
  return partSchemas.flatMap(({ part, isJson, schema, parsedSchema }) =>
    [
      ...listVariants(schema, input[part], isJson),
      ...(isJson ? [] : listParsedBounds(parsedSchema, input[part])),
    ]
      .filter(({ path }) => isJson || path.length > 0)
      .map((variant) => ({ ...variant, part })),
  );
}
