import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildSubject, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";

const pressButton = async (name) =>
  userEvent.press(await screen.findByRole("button", { name }));

it("offers the type's suggestions after a subject is added", async () => {
  const server = new FakeServer();
  server.handle("POST /subjects", ({ body }) =>
    server.updateSnapshot({ subjects: [buildSubject(body)] }),
  );
  await renderApp({ server, route: ["SubjectEditor"] });
  await userEvent.press(screen.getByRole("radio", { name: "Plant" }));
  await userEvent.paste(screen.getByLabelText("Name"), "Fern");

  await pressButton("Save");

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
  await pressButton("Biscuit, Pet · 1 tracker");
  await pressButton("Delete subject");

  await pressButton("Archive and delete");

  await waitFor(() =>
    expect(
      server.requests
        .map(({ route }) => route)
        .filter((route) => !route.startsWith("GET")),
    ).toEqual(["PATCH /trackers/tracker-1", "DELETE /subjects/subject-1"]),
  );
});
