export function memoryStorage(items: Record<string, string> = {}) {
  return {
    items,
    getItem: jest.fn(async (key: string) => items[key] ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items[key] = value;
    }),
  };
}
