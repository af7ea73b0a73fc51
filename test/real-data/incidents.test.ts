import { readdirSync } from "node:fs";
import path from "node:path";
import { formatClock } from "@/domain/time";
import { parseIncidents, rowsOfPage } from "@/services/incidents/parseIncidents";
import { singapore } from "../support/records";
import { describeWithRecordings, readRecording, recordingsFolder } from "./realData";

describeWithRecordings("recorded incidents", () => {
  test("every row becomes an incident of its own, with the time that its message gives", () => {
    const files = readdirSync(path.join(recordingsFolder, "incidents"));
    expect(files).not.toEqual([]);
    for (const file of files) {
      const rows = rowsOfPage(JSON.parse(readRecording(`incidents/${file}`)));
      const dayEnd = singapore(`${file.slice(0, 10)}T23:59`);
      const incidents = parseIncidents(rows, dayEnd);
      expect(incidents).toHaveLength(rows.length);
      incidents.forEach(({ message, startTime }, index) => {
        expect(message).toMatch(/^[A-Z]/);
        expect(rows[index].Message).toContain(startTime === null ? "null" : `)${formatClock(startTime)} `);
        expect(startTime ?? 0).toBeLessThanOrEqual(dayEnd);
      });
    }
  });
});
