import { once } from "node:events";
import { createServer, get, type RequestListener } from "node:http";
import { sampleSource } from "../../sample/sampleSource";
import { listen, type Listening } from "../listen";
import { apiPath } from "../protocol";
import { startStandInServer, type StandInServer } from "../startStandInServer";

const KEY = "a-secret-key==";
const CALL = "/v3/BusArrival?BusStopCode=01012";
const LIVE_CALL = apiPath("normal") + CALL;

const answerAsLta = jest.fn<void, Parameters<RequestListener>>();
let lta: Listening;
let server: StandInServer;

async function startWithKey(isSample: boolean) {
  const source = { ...(await sampleSource()), isSample };
  return startStandInServer({ source, port: 0, upstream: { url: lta.url, accountKey: KEY } });
}

beforeAll(async () => {
  lta = await listen(createServer(answerAsLta), 0);
  server = await startWithKey(false);
});
beforeEach(() => answerAsLta.mockReset().mockImplementation((_, response) => response.end('{"Services":[]}')));
afterAll(() => Promise.all([server.close(), lta.close()]));

it("passes a call to LTA with the key, and invites no other origin to read the answer", async () => {
  const answer = await fetch(server.url + LIVE_CALL, { headers: { AccountKey: "placeholder" } });

  expect(server.config.isLive).toBe(true);
  expect(await answer.json()).toEqual({ Services: [] });
  expect(answer.headers.has("Access-Control-Allow-Origin")).toBe(false);
  const [[request]] = answerAsLta.mock.calls;
  expect([request.url, request.headers.accountkey]).toEqual([CALL, KEY]);
});

it("passes on a fault without the key that it quotes", async () => {
  answerAsLta.mockImplementation((_, response) => response.writeHead(500).end(`quota violation for ${KEY}`));
  const answer = await fetch(server.url + LIVE_CALL);
  expect([answer.status, await answer.text()]).toEqual([500, "quota violation for "]);
});

it("follows no redirect", async () => {
  answerAsLta.mockImplementation((_, response) => response.writeHead(302, { Location: "/elsewhere" }).end());
  expect((await fetch(server.url + LIVE_CALL)).status).toBe(502);
  expect(answerAsLta).toHaveBeenCalledTimes(1);
});

it.each([
  { Origin: "http://elsewhere.test" },
  { Host: "elsewhere.test" },
  { "Sec-Fetch-Site": "cross-site" },
  { "Sec-Fetch-Site": "same-site" },
])("keeps the key from a caller with %j", async (headers) => {
  const [answer] = await once(get(server.url + LIVE_CALL, { headers }), "response");
  expect(answer.resume().statusCode).toBe(403);
  expect(answerAsLta).not.toHaveBeenCalled();
});

it("still simulates the other scenarios", async () => {
  expect((await fetch(server.url + apiPath("refuse") + CALL)).status).toBe(401);
  expect(answerAsLta).not.toHaveBeenCalled();
});

it("never sends the sample's codes to LTA", async () => {
  const onSample = await startWithKey(true);
  const answer = await (await fetch(onSample.url + LIVE_CALL)).json().finally(onSample.close);
  expect([onSample.config.isLive, answer.BusStopCode]).toEqual([false, "01012"]);
  expect(answerAsLta).not.toHaveBeenCalled();
});
