/** How SQLite, Android and iOS each put it. */
const FULL_DISK_REPORTS = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function isDiskFull(error: unknown): boolean {
  return FULL_DISK_REPORTS.test(String(error));
}
