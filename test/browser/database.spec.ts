import { SAMPLE_STOPS } from "../../dev/sample/landmarks";
import { BUNDLED_DATABASE_PATH } from "../../dev/server/protocol";
import { aFavourite } from "../support/records";
import { expect, test } from "./tiba";

/** Overwrites the database's pages, but not its header, in the browser's files. Fails while a page has them open. */
const DAMAGE_STORED_DATABASE = `(async () => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const handle of folder.values()) {
    const position = 16384;
    const { size } = await handle.getFile();
    if (size <= position) continue;
    const file = await handle.createWritable({ keepExistingData: true });
    await file.write({ type: "write", position, data: new Uint8Array(size - position).fill(7) });
    await file.close();
  }
})()`;

test("a damaged database is restored from the bundled one, and favourites are untouched", async ({ page, tiba }) => {
  const { code, name } = SAMPLE_STOPS.orchard;
  let copies = 0;
  page.on("request", (request) => (copies += Number(request.url().endsWith(BUNDLED_DATABASE_PATH))));
  await tiba.open(`/stop/${code}`, { favourites: [aFavourite({ label: "Work" })] });
  await expect(tiba.heading(name)).toBeVisible();

  await page.route("**/blank", (route) =>
    route.fulfill({ contentType: "text/html", body: "<link rel=icon href=data:,>" }),
  );
  await page.goto("/blank");
  await expect(() => page.evaluate(DAMAGE_STORED_DATABASE)).toPass();

  await page.goto(`/stop/${SAMPLE_STOPS.cityHall.code}`);
  await expect(tiba.heading(SAMPLE_STOPS.cityHall.name)).toBeVisible();
  expect(copies).toBe(2);

  await page.goto("/");
  await expect(page.getByText("Work", { exact: true })).toBeVisible();
});
