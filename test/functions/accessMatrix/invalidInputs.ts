const OVERSIZED_STRING = 'a'.repeat(1_100_000);
const OVERSIZED_ARRAY_LENGTH = 1001;

interface InvalidInput {
  /** The path of the replaced value, and the kind of fault. */
  description: string;
  input: unknown;
}

/** Returns invalid substitutes for `value`, by the name of their fault. */
function buildSubstitutes(path: string, value: unknown): Record<string, unknown> {
  if (Array.isArray(value)) {
    const oversized = Array<unknown>(OVERSIZED_ARRAY_LENGTH).fill(value[0] ?? 'a');
    return { wrongType: 'text', oversized };
  }
  switch (typeof value) {
    case 'string': {
      const isId = /(\.id|Id|Ids\.\d+)$/.test(path);
      return { wrongType: {}, oversized: OVERSIZED_STRING, ...(isId && { nestedPath: 'a/b/c' }) };
    }
    case 'number':
      return { wrongType: '1', oversized: Number.MAX_VALUE };
    default:
      return { wrongType: ['text'] };
  }
}

/** Returns copies of the valid `value` that each have one fault, at every depth. */
export function listInvalidInputs(value: unknown, path = 'input'): InvalidInput[] {
  const invalidInputs = Object.entries(buildSubstitutes(path, value)).map(([fault, input]) => ({
    description: `${path}: ${fault}`,
    input,
  }));
  if (typeof value !== 'object' || value === null) return invalidInputs;

  for (const [key, child] of Object.entries(value)) {
    for (const { description, input } of listInvalidInputs(child, `${path}.${key}`)) {
      const parent = Array.isArray(value)
        ? value.with(Number(key), input)
        : { ...value, [key]: input };
      invalidInputs.push({ description, input: parent });
    }
  }
  return invalidInputs;
}
