import * as fc from "fast-check";
import { FetchFailure } from "@/domain/feed/fetchFailure";
import { reply } from "../../../../test/support/fakeLta";
import { anArrival, MORNING } from "../../../../test/support/records";
import { SCHEDULED, wireBus, wireService } from "../../../../test/support/wire";
import { createDataMall } from "../../datamall/dataMall";
import { createArrivalSource } from "../dataMallArrivals";
import { parseArrivals } from "../parseArrivals";

function ask(respond: () => unknown, accountKey = " KEY\n") {
  const fetch = jest.fn(async () => respond());
  const arrivals = createArrivalSource(createDataMall({ baseUrl: "http://lta.test", accountKey, fetch })).getArrivals(
    "09041",
  );
  return { fetch, arrivals };
}

const parse = (...Services: unknown[]) => parseArrivals({ Services }, "09041", MORNING);

describe("the request", () => {
  test("carries the stop in its address and the key in a header", async () => {
    const { fetch, arrivals } = ask(() => reply({ Services: [wireService("14", wireBus(0))] }));
    expect(await arrivals).toEqual([anArrival({ position: { lat: 1.3, lon: 103.82 }, fetchedAt: expect.any(Number) })]);
    expect(fetch).toHaveBeenCalledWith(
      "http://lta.test/v3/BusArrival?BusStopCode=09041",
      expect.objectContaining({ headers: { AccountKey: "KEY" } }),
    );
  });

  test("is not made without a key", async () => {
    const { fetch, arrivals } = ask(() => reply(""), "");
    await expect(arrivals).rejects.toMatchObject({ reason: "noKey" });
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each(["", {}, { "odata.metadata": "…", BusStopCode: "09041" }, { Services: [] }])(
    "takes %j as a night with no buses",
    async (body) => {
      expect(await ask(() => reply(body)).arrivals).toEqual([]);
    },
  );

  test.each([
    ["refusedKey", () => reply("", 401)],
    ["badAnswer", () => reply("The requested API was not found", 404)],
    ["badAnswer", () => reply("<html>KEY</html>", 403)],
    ["badAnswer", () => reply("<html>KEY</html>")],
    ["badAnswer", () => reply({ fault: "KEY" })],
    ["badAnswer", () => reply({ Services: "KEY" })],
    ["quota", () => reply({ fault: { faultstring: "Rate limit quota violation: KEY" } }, 500)],
    ["quota", () => reply("", 429)],
    ["unreachable", () => Promise.reject(new TypeError("Bad header: KEY"))],
  ])("fails once as %s, with no trace of the key", async (reason, respond) => {
    const { fetch, arrivals } = ask(respond);
    const failure = await arrivals.catch((error) => error);
    expect(failure.reason).toBe(reason);
    expect(JSON.stringify(failure, Object.getOwnPropertyNames(failure))).not.toContain("KEY");
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});

describe("the answer", () => {
  test("gives no bus for a blank slot", () => {
    expect(parse(wireService("15", wireBus(3)))).toHaveLength(1);
  });

  test("gives a scheduled bus no position and no crowd level", () => {
    expect(parse(wireService("150", wireBus(20, SCHEDULED)))).toMatchObject([
      { isScheduled: true, position: null, load: null },
    ]);
  });

  test("reads Singapore's offset", () => {
    expect(parse(wireService("14", wireBus(0, { EstimatedArrival: "2026-09-16T08:14:00+08:00" })))[0].estimatedAt).toBe(
      MORNING,
    );
  });

  test("keeps a bus whatever its other fields hold", () => {
    const field = fc.constantFrom(...Object.keys(wireBus(0)).filter((name) => name !== "EstimatedArrival"));
    const oddValue = fc.oneof(fc.jsonValue(), fc.constantFrom(undefined, "constructor"));
    fc.assert(
      fc.property(fc.dictionary(field, oddValue), (odd) => {
        const [bus] = parse(wireService("14", wireBus(0, odd)));
        expect(bus.estimatedAt).toBe(MORNING);
        expect(["double", null]).toContain(bus.busType);
        expect(["seats", null]).toContain(bus.load);
        expect(bus.visit).toBeGreaterThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });

  test("keeps the rest beside an odd bus or an odd service", () => {
    fc.assert(
      fc.property(fc.jsonValue(), (odd) => {
        const arrivals = parse(odd, wireService("14", wireBus(1), odd, wireBus(9)), wireService("65", wireBus(2)));
        expect(arrivals.map((bus) => `${bus.serviceNo}/${bus.slot}`)).toEqual(["14/1", "14/3", "65/1"]);
      }),
      { seed: 1 },
    );
  });

  test("is a clear failure when it is anything else", () => {
    const rubbish = fc.jsonValue().filter((value) => !["null", "{}"].includes(JSON.stringify(value)));
    fc.assert(
      fc.property(
        rubbish,
        (answer) => void expect(() => parseArrivals(answer, "09041", MORNING)).toThrow(FetchFailure),
      ),
      { seed: 1 },
    );
  });
});
