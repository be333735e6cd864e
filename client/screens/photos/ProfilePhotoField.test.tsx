import { screen } from "@testing-library/react-native";

import { buildSession, buildSubject } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const listWrites = (server) =>
  server.requests
    .map(({ route }) => route.replace(/[0-9a-f-]{36}/, "{id}"))
    .filter((route) => !route.startsWith("GET"));

async function chooseLibraryPhoto() {
  await pressControl("Add a photo");
  await pressControl("Choose from library");
}

it("retries a failed avatar upload without a new choice", async () => {
  const { server } = await renderApp({ route: ["Account"] });
  server.handle(
    "PUT /me/avatar",
    () => buildSession({ avatarPhotoId: "photo-1" }).user,
  );
  server.isOnline = false;
  await chooseLibraryPhoto();
  await screen.findByText("Your photo wasn’t changed");
  server.isOnline = true;

  await pressControl("Retry");

  expect(
    await screen.findByRole("button", { name: "Change photo" }),
  ).toBeOnTheScreen();
});

it("updates a new subject when saving again after its photo failed", async () => {
  const { server } = await renderApp({ route: ["SubjectEditor"] });
  server.handle("POST /subjects", () => ({}));
  server.handle("PATCH /subjects/{subjectId}", () => ({}));
  server.refuse("PUT /subjects/{subjectId}/photo", 503, "service_unavailable");
  await fillField("Name", "Biscuit");
  await chooseLibraryPhoto();
  await pressControl("Save");
  await screen.findByRole("alert");

  await pressControl("Save");

  expect(listWrites(server)).toEqual([
    "POST /subjects",
    "PUT /subjects/{id}/photo",
    "PATCH /subjects/{id}",
    "PUT /subjects/{id}/photo",
  ]);
});

it("removes a subject's photo on Save", async () => {
  const { server } = await renderApp({
    server: new FakeServer({
      subjects: [buildSubject({ photoId: "photo-1" })],
    }),
    route: ["SubjectEditor", { subjectId: "subject-1" }],
  });
  server.handle("PATCH /subjects/{subjectId}", () => ({}));
  await pressControl("Change photo");
  await pressControl("Remove photo");

  await pressControl("Save");

  expect(listWrites(server)).toEqual([
    "PATCH /subjects/subject-1",
    "DELETE /subjects/subject-1/photo",
  ]);
});
