interface BatchLimits {
  maxBytes: number;
  maxCount?: number;
}

/** An upper bound of the UTF-8 size: a UTF-16 code unit outside ASCII takes at most 3 bytes. */
function estimateJsonBytes(value: unknown): number {
  const json = JSON.stringify(value);
  const nonAsciiCount = json.match(/[\u0080-\uffff]/g)?.length ?? 0;
  return json.length + 2 * nonAsciiCount;
}

/** Splits `items`, in order, by their size as JSON. An item above `maxBytes` is its own batch. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  { maxBytes, maxCount = Infinity }: BatchLimits
): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = 0;

  for (const item of items) {
    const itemBytes = estimateJsonBytes(item);
    const batch = batches[batches.length - 1];
    if (batch && batch.length < maxCount && batchBytes + itemBytes <= maxBytes) {
      batch.push(item);
      batchBytes += itemBytes;
    } else {
      batches.push([item]);
      batchBytes = itemBytes;
    }
  }
  return batches;
}
