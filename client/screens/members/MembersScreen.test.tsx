import { act, screen } from "@testing-library/react-native";

import { buildMember } from "@/testing/factories";
import {
  buildHousehold,
  createHouseholdServer,
} from "@/testing/householdServer";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

const INVITE = {
  code: "7K2M9QXD",
  url: "https://tended.test/join/7K2M9QXD",
  expiresAt: "2026-03-17T12:00:00.000Z",
};
const route = ["Members"];
let server;
let invites;

beforeEach(() => {
  server = createHouseholdServer();
  invites = [INVITE];
  server.handle("GET /nests/nest-1/invites", () => ({ invites }));
});

describe("invites", () => {
  it("shares a new invite's link and code", async () => {
    server.handle("POST /invites", () => INVITE);
    const { services } = await renderApp({ server, route });

    await pressControl("Invite someone");
    await pressControl("Share invite");

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      "Join Maple Street on Tended: https://tended.test/join/7K2M9QXD\n\nOr enter this code in the app: 7K2M-9QXD",
    );
  });

  it("copies an open invite's code", async () => {
    const { services } = await renderApp({ server, route });

    await pressControl("7K2M-9QXD, Expires Mar 17, 2026");
    await pressControl("Copy code");

    expect(services.textSharing.copyText).toHaveBeenCalledWith("7K2M-9QXD");
  });

  it("revokes an open invite", async () => {
    server.handle("DELETE /invites/7K2M9QXD", () => (invites = []));
    await renderApp({ server, route });

    await pressControl(/^7K2M-9QXD/);
    await pressControl("Revoke invite");
    await pressControl("Revoke");

    expect(await screen.findByText("No open invites")).toBeOnTheScreen();
  });

  it("drops an invite once someone has used it", async () => {
    const { engine } = await renderApp({ server, route });
    await screen.findByText("7K2M-9QXD");

    invites = [];
    server.updateSnapshot({});
    await act(() => engine.syncAll());

    expect(await screen.findByText("No open invites")).toBeOnTheScreen();
  });

  it("reloads the list after a failure", async () => {
    server.refuse("GET /nests/nest-1/invites", 503, "service_unavailable");
    await renderApp({ server, route });
    await screen.findByText(/unavailable right now/);
    server.removeLastHandler();

    await pressControl("Try again");

    expect(await screen.findByText("7K2M-9QXD")).toBeOnTheScreen();
  });
});

it("removes a member after confirmation", async () => {
  server.handle("DELETE /nests/nest-1/members/user-2", () =>
    server.updateSnapshot({ members: [buildMember()] }),
  );
  await renderApp({ server, route });

  await pressControl(/^Sam, Member/);
  await pressControl("Remove from nest");
  await pressControl("Remove");

  await screen.findByText("Sam was removed");
  expect(screen.queryByText("Sam")).toBeNull();
});

describe("transfer", () => {
  async function transferToSam() {
    await renderApp({ server, route });
    await pressControl(/^Sam, Member/);
    await pressControl("Make owner");
    await pressControl("Transfer ownership");
  }

  it("leaves the former owner a member", async () => {
    server.handle("POST /nests/nest-1/transfer", ({ body }) =>
      server.updateSnapshot(buildHousehold(body.userId)),
    );

    await transferToSam();

    expect(await screen.findByText("Leave nest")).toBeOnTheScreen();
  });

  it("explains that the member is at their nest limit", async () => {
    server.refuse(
      "POST /nests/nest-1/transfer",
      409,
      "new_owner_at_nest_limit",
    );

    await transferToSam();

    expect(await screen.findByText(/as their plan allows/)).toBeOnTheScreen();
  });
});

it("gives a member no control over others", async () => {
  await renderApp({ server: createHouseholdServer("user-2"), route });

  expect(screen.getByText("Sam")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Sam|Invite/ })).toBeNull();
});
