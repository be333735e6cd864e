import { createApiClient } from "@/api/client";
import { FakeServer } from "@/testing/FakeServer";

function createClient(adapter) {
  return createApiClient({
    baseUrl: "https://tended.test",
    sessionToken: "secret",
    adapter,
  });
}

it("sends the session token as a bearer token", async () => {
  const server = new FakeServer();

  await createClient(server.adapter).get("/nests");

  expect(server.requests[0].headers.Authorization).toBe("Bearer secret");
});

it("escapes path parameters", async () => {
  const server = new FakeServer();

  await createClient(server.adapter).get("/nests/{nestId}", {
    path: { nestId: "a/b?c" },
  });

  expect(server.requests[0].route).toBe("GET /nests/a%2Fb%3Fc");
});

it("rejects with the server's error code", async () => {
  const server = new FakeServer();
  server.refuse("GET /nests", 402, "pro_required");

  await expect(
    createClient(server.adapter).get("/nests"),
  ).rejects.toMatchObject({ code: "pro_required", status: 402 });
});

it.each([200, 401, 403])(
  "treats status %i from a captive portal as unreachable",
  async (status) => {
    const client = createClient(async (config) => ({
      status,
      headers: {},
      data: "<html>",
      config,
    }));

    await expect(client.get("/nests")).rejects.toMatchObject({
      code: "unreachable",
    });
  },
);
