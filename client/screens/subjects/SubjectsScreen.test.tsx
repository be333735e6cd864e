import { screen, waitFor } from "@testing-library/react-native";

import { buildSubject, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

it("offers the type's suggestions after a subject is added", async () => {
  const server = new FakeServer();
  server.handle("POST /subjects", ({ body }) =>
    server.updateSnapshot({ subjects: [buildSubject(body)] }),
  );
  await renderApp({ server, route: ["SubjectEditor"] });
  await pressControl("Plant", "radio");
  await fillField("Name", "Fern");

  await pressControl("Save");

  expect(
    await screen.findByRole("button", { name: "Add Water" }),
  ).toBeOnTheScreen();
});

it("archives a subject's trackers before it deletes the subject", async () => {
  const server = new FakeServer({
    subjects: [buildSubject()],
    trackers: [buildTracker({ subjectId: "subject-1" })],
  });
  server.handle("PATCH /trackers/{trackerId}", () => ({}));
  server.handle("DELETE /subjects/{subjectId}", () => ({}));
  await renderApp({ server, route: ["Subjects"] });
  await pressControl("Biscuit, Pet · 1 tracker");
  await pressControl("Delete subject");

  await pressControl("Archive and delete");

  await waitFor(() =>
    expect(
      server.requests
        .map(({ route }) => route)
        .filter((route) => !route.startsWith("GET")),
    ).toEqual(["PATCH /trackers/tracker-1", "DELETE /subjects/subject-1"]),
  );
});
