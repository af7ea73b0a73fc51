import { DATAMALL_URL } from "@/services/datamall/dataMall";
import { readSettings } from "../settings";

it("takes blank settings, as in a copy of .env.example, to be unset", () => {
  expect(readSettings({})).toEqual({ port: 8081, upstream: undefined });
  expect(readSettings({ PORT: "", DATAMALL_ACCOUNT_KEY: " " })).toEqual(readSettings({}));
});

it("reads a port and a key, less stray spaces", () => {
  expect(readSettings({ PORT: " 3000 ", DATAMALL_ACCOUNT_KEY: "abc== " })).toEqual({
    port: 3000,
    upstream: { url: DATAMALL_URL, accountKey: "abc==" },
  });
});

it.each(["eighty", "-1", "80.5", "65536"])("refuses PORT=%s", (port) => {
  expect(() => readSettings({ PORT: port })).toThrow(`PORT is "${port}"`);
});
