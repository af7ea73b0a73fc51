const PARTS = /^(\D*)(\d*)(.*)$/s;

/** Natural order, as on a bus stop's pole: 2, 7, 12, 12e, 175, S41, SWA. */
export function compareServiceNos(left: string, right: string): number {
  const [, leftPrefix = "", leftDigits, leftSuffix = ""] = PARTS.exec(serviceKey(left)) ?? [];
  const [, rightPrefix = "", rightDigits, rightSuffix = ""] = PARTS.exec(serviceKey(right)) ?? [];
  return (
    compareText(leftPrefix, rightPrefix) ||
    Number(leftDigits) - Number(rightDigits) ||
    compareText(leftSuffix, rightSuffix)
  );
}

/** LTA's feeds disagree on case ("97e", "97E"), and no two services differ by case alone. */
export function serviceKey(serviceNo: string): string {
  return serviceNo.toUpperCase();
}

export function isSameService(left: string, right: string): boolean {
  return serviceKey(left) === serviceKey(right);
}

function compareText(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}
