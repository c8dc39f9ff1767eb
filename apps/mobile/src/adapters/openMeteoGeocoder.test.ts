import { once } from "node:events";
import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import type { Language, Place } from "@noonmark/domain";
import type { Geocoder } from "@noonmark/platform";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { createOpenMeteoGeocoder } from "./openMeteoGeocoder";

const PARIS_ROW = {
  id: 2988507,
  name: "Paris",
  latitude: 48.85341,
  longitude: 2.3488,
  feature_code: "PPLC",
  country_code: "FR",
  country: "France",
  admin1: "Île-de-France",
  timezone: "Europe/Paris",
};
const TEXAS_ROW = {
  ...PARIS_ROW,
  id: 4717560,
  feature_code: "PPLA2",
  country_code: "US",
  country: "United States",
  admin1: "Texas",
  timezone: "America/Chicago",
};

let server: Server;
let geocoder: Geocoder;
let requests: IncomingMessage[];
let handleRequest: (request: IncomingMessage, response: ServerResponse) => void;

beforeEach(async () => {
  requests = [];
  respondWithRows([PARIS_ROW]);
  server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  geocoder = createOpenMeteoGeocoder(`http://127.0.0.1:${port}/v1/search`);
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), "close");
});

function respondWith(status: number, body: string): void {
  handleRequest = (_, response) => response.writeHead(status).end(body);
}

function respondWithRows(rows: unknown[]): void {
  respondWith(200, JSON.stringify({ results: rows }));
}

function getParams(request: IncomingMessage): URLSearchParams {
  return new URL(request.url ?? "", "http://127.0.0.1").searchParams;
}

function listRequestedNames(): (string | null)[] {
  return requests.map((request) => getParams(request).get("name"));
}

function search(query: string, language: Language = "en"): Promise<Place[]> {
  return geocoder.search(query, language, new AbortController().signal);
}

describe("request", () => {
  test("is one GET with only name, count, language and format", async () => {
    await search(" Par ", "de");

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      "GET /v1/search?name=Par&count=10&language=de&format=json",
    ]);
  });

  test.each(["a&b=c", "a#b?c", "100% +1", "東京"])("keeps %s as the name", async (query) => {
    await search(query);

    expect(requests.map((request) => Object.fromEntries(getParams(request)))).toEqual([
      { name: query, count: "10", language: "en", format: "json" },
    ]);
  });

  test("carries at most 100 characters", async () => {
    await search("a".repeat(150));

    expect(listRequestedNames()).toEqual(["a".repeat(100)]);
  });

  test("is not sent for commas and spaces", async () => {
    await search(" , ");

    expect(requests).toEqual([]);
  });
});

describe("response", () => {
  test("maps a row to a place", async () => {
    expect(await search("Paris")).toEqual([
      {
        id: "2988507",
        name: "Paris",
        country: "France",
        region: "Île-de-France",
        lat: 48.85341,
        lon: 2.3488,
        tz: "Europe/Paris",
        source: "geocoder",
      },
    ]);
  });

  test("without results is no match", async () => {
    respondWith(200, '{"generationtime_ms":0.4}');

    expect(await search("zzzz")).toEqual([]);
  });

  test("defaults omitted coordinates to 0 and an omitted country to empty", async () => {
    respondWithRows([{ id: 1, name: "Origin", timezone: "UTC" }]);

    expect(await search("Origin")).toStrictEqual([
      { id: "1", name: "Origin", country: "", lat: 0, lon: 0, tz: "UTC", source: "geocoder" },
    ]);
  });

  test.each([
    ["an airport", { ...TEXAS_ROW, feature_code: "AIRP" }],
    ["a country", { ...TEXAS_ROW, feature_code: "PCLI" }],
    ["a row without a zone", { ...TEXAS_ROW, timezone: undefined }],
    ["a row without a name", { ...TEXAS_ROW, name: undefined }],
    ["a latitude out of range", { ...TEXAS_ROW, latitude: 91 }],
    ["a longitude that is a string", { ...TEXAS_ROW, longitude: "2" }],
    ["null", null],
  ])("skips %s and keeps the other rows", async (_, row) => {
    respondWithRows([row, PARIS_ROW]);

    expect((await search("Paris")).map((place) => place.id)).toEqual(["2988507"]);
  });
});

describe("failure", () => {
  test.each([204, 400, 429, 500])("status %i rejects", async (status) => {
    respondWith(status, '{"error":true,"reason":"Failed"}');

    await expect(search("Paris")).rejects.toMatchObject({ status });
  });

  test.each(["<html>Sign in</html>", '{"results":[', "", "[]", '{"results":1}', '{"error":true}'])(
    "the malformed body %j rejects",
    async (body) => {
      respondWith(200, body);

      await expect(search("Paris")).rejects.toMatchObject({ name: "ZodError" });
    },
  );

  test("a closed connection rejects", async () => {
    handleRequest = (request) => request.socket.destroy();

    await expect(search("Paris")).rejects.toMatchObject({ code: "ECONNRESET" });
  });

  test("no response within 5 seconds rejects", async () => {
    handleRequest = () => undefined;

    await expect(search("Paris")).rejects.toThrow("timeout of 5000ms exceeded");
  });

  test("an abort rejects a pending search", async () => {
    const controller = new AbortController();
    handleRequest = () => controller.abort();

    await expect(geocoder.search("Paris", "en", controller.signal)).rejects.toMatchObject({
      code: "ERR_CANCELED",
    });
  });

  test("an aborted signal rejects a cached search", async () => {
    await search("Paris");

    await expect(geocoder.search("Paris", "en", AbortSignal.abort())).rejects.toMatchObject({
      code: "ERR_CANCELED",
    });
  });
});

describe("text after a comma", () => {
  beforeEach(() => {
    const rowsByName: Record<string, unknown[]> = {
      Paris: [PARIS_ROW, TEXAS_ROW],
      "Paris, Texas": [TEXAS_ROW],
    };
    handleRequest = (request, response) => {
      const results = rowsByName[getParams(request).get("name") ?? ""];
      response.end(JSON.stringify({ results }));
    };
  });

  test.each([
    ["Paris, Texas", ["Paris, Texas"]],
    ["Paris，Texas", ["Paris, Texas"]],
    ["Paris,", ["Paris"]],
    ["Paris, Fra", ["Paris, Fra", "Paris"]],
  ])("%s requests %j", async (query, expectedNames) => {
    await search(query);

    expect(listRequestedNames()).toEqual(expectedNames);
  });

  test.each([
    ["Paris, Fra", ["France"]],
    ["Paris, ile de", ["France"]],
    ["Paris, tex", ["United States"]],
    ["Paris, USA", ["United States"]],
    ["Paris, Tex, Fra", []],
    ["Paris, Japan", []],
  ])("%s is filtered locally to %j", async (query, expectedCountries) => {
    expect((await search(query)).map((place) => place.country)).toEqual(expectedCountries);
  });
});

describe("cache", () => {
  test("answers a repeated search", async () => {
    await search("Paris");

    expect(await search("Paris")).toHaveLength(1);
    expect(requests).toHaveLength(1);
  });

  test("is separate for each language", async () => {
    await search("Paris", "en");
    await search("Paris", "ja");

    expect(requests).toHaveLength(2);
  });

  test("does not keep a failure", async () => {
    respondWith(500, "");
    await expect(search("Paris")).rejects.toThrow();
    respondWithRows([PARIS_ROW]);

    expect(await search("Paris")).toHaveLength(1);
  });

  test("evicts the oldest of 51 searches", async () => {
    for (let index = 0; index <= 50; index++) {
      await search(`City ${index}`);
    }
    await search("City 1");
    await search("City 0");

    expect(listRequestedNames().slice(51)).toEqual(["City 0"]);
  });
});
