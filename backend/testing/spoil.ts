import type { Call } from './route-table';

type Path = (string | number)[];

interface Schema {
  properties?: Record<string, Schema>;
  items?: Schema;
  anyOf?: Schema[];
}

/** One route in the OpenAPI document. */
export interface Operation {
  parameters?: { name: string; in: 'path' | 'query' }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const BAD_TEXTS = [
  '',
  'a\0b',
  `'"; -- \\ % _ {,} $1 :* <b>`,
  'ﷺ'.repeat(300),
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31',
];
const BAD_NUMBERS = ['-1', '0.5', '2147483648', '9007199254740991', '1e999'];
const nested = (depth: number) => '{"a":['.repeat(depth) + ']}'.repeat(depth);

/** As JSON text, since some of them have no JavaScript value that would be written that way. */
const BAD_JSON = [
  ...[...BAD_TEXTS, '\ud800'].map((text) => JSON.stringify(text)),
  ...BAD_NUMBERS,
  ...['null', 'true', '[[]]', nested(1)],
];
const BAD_IN_ADDRESS = [...BAD_TEXTS.map(encodeURIComponent), ...BAD_NUMBERS, '%ED%A0%80', '%', '..%2F..'];

/** Every place in a value. Of a list, only its first item. */
function pathsIn(value: any, schema?: Schema): Path[] {
  const { properties = {}, items } = schema?.anyOf?.[0] ?? schema ?? {};
  const isList = items || Array.isArray(value);
  const given = typeof value === 'object' ? value : {};
  const keys = isList ? [0] : Object.keys({ ...properties, ...given });
  const inner = keys.flatMap((key) =>
    pathsIn(value?.[key], items ?? properties[key]).map((path) => [key, ...path]),
  );
  return [[], ...inner];
}

const valueAt = (value: any, path: Path) => path.reduce((part, key) => part?.[key], value);

function withValue(value: any, [key, ...rest]: Path, replacement: unknown): any {
  if (key === undefined) return replacement;
  const copy = typeof key === 'number' ? [...(value ?? [])] : { ...value };
  return Object.assign(copy, { [key]: withValue(value?.[key], rest, replacement) });
}

const withJson = (value: unknown, path: Path, json: string) =>
  JSON.stringify(withValue(value, path, 'SPOILT')).replace('"SPOILT"', () => json);

/** Each field that the route documents, given or not, with each bad value. A body of text is sent as it is. */
export function spoiltCalls(call: Call, { parameters = [], requestBody }: Operation): Call[] {
  const schema = requestBody?.content['application/json']?.schema;
  const bodies = (schema ? pathsIn(call.body, schema) : []).flatMap((path) => [
    ...BAD_JSON.map((json) => withJson(call.body, path, json)),
    ...(path.length < 2 ? [withJson(call.body, path, nested(10_000))] : []),
  ]);
  return [
    ...bodies.map((body) => ({ ...call, body })),
    ...parameters.flatMap(({ name, in: place }) => {
      const values = place === 'path' ? BAD_IN_ADDRESS.filter(Boolean) : [...BAD_IN_ADDRESS, `a&${name}=b`];
      return values.map((value) => withValue(call, [place === 'path' ? 'params' : 'query', name], value));
    }),
  ];
}

export function spoiltCursors(call: Call, cursor: string): Call[] {
  const position = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const paths = [[], ...position.map((_: unknown, index: number) => [index])];
  return paths
    .flatMap((path) => BAD_JSON.map((json) => withJson(position, path, json)))
    .map((json) => withValue(call, ['query', 'cursor'], Buffer.from(json).toString('base64url')));
}

/** Each list in the body, as far past its limit as the size of a body allows. */
export function overfullCalls(call: Call, { requestBody }: Operation): Call[] {
  const schema = requestBody?.content['application/json']?.schema;
  return (schema ? pathsIn(call.body, schema) : [])
    .filter((path) => path.at(-1) === 0)
    .map((path) => ({ ...call, body: withJson(call.body, path, `${'0,'.repeat(400_000)}0`) }));
}

/** An outsider's own request with one of the victim's values in it, for each such value, and then with all. */
export function trespassingCalls(own: Call, victims: Call, secrets: string[]): Call[] {
  const paths = pathsIn(victims).filter((path) => secrets.includes(valueAt(victims, path)));
  return paths.length === 0
    ? []
    : [...paths.map((path) => withValue(own, path, valueAt(victims, path))), victims];
}
