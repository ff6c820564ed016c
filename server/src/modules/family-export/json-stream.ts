/** JSON text in pieces, which concatenate to one value. */
export type JsonStream = AsyncIterable<string>;

/** Each of `elements` yields one array element, or several that are already joined by commas. */
export async function* streamJsonArray(
  elements: Iterable<JsonStream> | AsyncIterable<string>,
): JsonStream {
  let separator = '';
  yield '[';
  for await (const element of elements) {
    yield separator;
    if (typeof element === 'string') yield element;
    else yield* element;
    separator = ',';
  }
  yield ']';
}

/** Streams an object with the properties of `fields`, which must have one, then `streamedFields`. */
export async function* streamJsonObject(
  fields: object,
  streamedFields: Record<string, JsonStream>,
): JsonStream {
  yield JSON.stringify(fields).slice(0, -1);
  for (const [name, value] of Object.entries(streamedFields)) {
    yield `,${JSON.stringify(name)}:`;
    yield* value;
  }
  yield '}';
}
