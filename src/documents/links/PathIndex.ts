/** Groups values by key. The map is built by the first lookup. */
export class PathIndex<Value> {
  private readonly values: readonly Value[];
  private readonly getKeys: (value: Value) => string[];
  private valuesByKey: Map<string, Value[]> | null = null;

  constructor(values: readonly Value[], getKeys: (value: Value) => string[]) {
    this.values = values;
    this.getKeys = getKeys;
  }

  findValues(key: string): readonly Value[] {
    this.valuesByKey ??= this.groupValues();
    return this.valuesByKey.get(key) ?? [];
  }

  private groupValues(): Map<string, Value[]> {
    const valuesByKey = new Map<string, Value[]>();
    for (const value of this.values) {
      for (const key of this.getKeys(value)) {
        const group = valuesByKey.get(key);
        if (!group) {
          valuesByKey.set(key, [value]);
        } else if (group[group.length - 1] !== value) {
          group.push(value);
        }
      }
    }
    return valuesByKey;
  }
}
