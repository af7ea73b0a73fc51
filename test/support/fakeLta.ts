import type { BusData } from "@/services/busData/BusData";
import { createSimulator } from "../../dev/server/simulator/createSimulator";
import { incidentAnswer } from "../../dev/server/wire";

export function reply(body: unknown, status = 200) {
  return { ok: status === 200, status, text: async () => (typeof body === "string" ? body : JSON.stringify(body)) };
}

/** DataMall's transport with no socket. The simulator answers until `respond` is replaced. */
export function fakeLta(busData: BusData) {
  const simulator = createSimulator(busData);
  const lta = {
    simulator,
    requests: [] as URL[],
    /** The stop of each arrival request so far. */
    stopsAsked: () => lta.requests.flatMap((url) => url.searchParams.get("BusStopCode") ?? []),
    async respond({ searchParams }: URL) {
      const stopCode = searchParams.get("BusStopCode");
      if (stopCode) return reply(await simulator.answerFor(stopCode, Date.now()));
      return reply(incidentAnswer(await simulator.incidentsAt(Date.now()), Number(searchParams.get("$skip"))));
    },
    fetch(address: string) {
      lta.requests.push(new URL(address));
      return lta.respond(new URL(address));
    },
  };
  return lta;
}
