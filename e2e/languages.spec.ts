import { runSql } from "./support/database";
import { setDeviceLanguages } from "./support/device";
import { addMember, createNest, createTracker } from "./support/nests";
import { expect, test } from "./support/test";
import { createUser } from "./support/users";

async function createHousehold() {
  const alex = await createUser("Alex");
  const { id: nestId } = await createNest(alex);
  await addMember(alex, nestId, "Sam");
  await createTracker(alex, {
    nestId,
    name: "Luna",
    kind: "number",
    unit: "kg",
  });
  const fetchEntries = async () =>
    (await alex.api.get("/nests/{nestId}/history", { path: { nestId } }))
      .entries;
  return { alex, nestId, fetchEntries };
}

test("a German device stores 2,5 edited to 2,75 as 2.75", async ({
  openDevice,
}) => {
  const { alex, fetchEntries } = await createHousehold();
  const page = await openDevice({ user: alex, locale: "de-DE" });
  const field = page.getByRole("textbox", { name: "Luna, kg" });
  const saveButton = page.getByRole("button", { name: "Speichern" });

  await page.getByRole("button", { name: "Schnell eintragen" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Luna eintragen", exact: true })
    .click();
  await field.fill("2,5");
  await saveButton.click();
  await page.getByRole("button", { name: /^Luna, 2,5 kg, Alex/ }).click();
  await page.getByRole("button", { name: "Eintrag bearbeiten" }).click();
  await expect(field).toHaveValue("2,5");
  await field.fill("2,75");
  await saveButton.click();

  await expect.poll(fetchEntries).toMatchObject([{ valueNumber: 2.75 }]);
  await page.getByRole("button", { name: "Zurück" }).click();
  await expect(
    page.getByRole("button", { name: /^Luna, 2,75 kg, Alex/ }),
  ).toBeVisible();
});

for (const { locale, nestTab, memberCount, members, joinDate } of [
  {
    locale: "de-DE",
    nestTab: "Nest",
    memberCount: "2 Mitglieder",
    members: /^Mitglieder/,
    joinDate: "Dabei seit 8. März 2026",
  },
  {
    locale: "es-MX",
    nestTab: "Nido",
    memberCount: "2 miembros",
    members: /^Miembros/,
    joinDate: "Desde el 8 mar 2026",
  },
]) {
  test(`a device set to ${locale} shows its plural and its date format`, async ({
    openDevice,
  }) => {
    const { alex, nestId } = await createHousehold();
    await runSql(
      "UPDATE memberships SET joined_at = '2026-03-08T17:00Z' WHERE nest_id = %s",
      nestId,
    );
    const page = await openDevice({ user: alex, locale });

    await page.getByRole("tab", { name: nestTab }).click();
    await expect(page.getByText(memberCount)).toBeVisible();

    await page.getByRole("button", { name: members }).click();
    await page.getByRole("button", { name: /^Sam/ }).click();
    await expect(page.getByText(joinDate)).toBeVisible();
  });
}

test("a change of the device's languages selects the first supported one", async ({
  openDevice,
}) => {
  const { alex } = await createHousehold();
  const page = await openDevice({ user: alex });
  await expect(page.getByText("No activity yet")).toBeVisible();

  await setDeviceLanguages(page, ["ca-ES", "es-ES", "en-GB"]);

  await expect(page.getByText("Aún no hay actividad")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Inicio" })).toBeVisible();
});
