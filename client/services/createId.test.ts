import { createId } from "@/services/createId";

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => bytes.fill(0x11),
}));

it("builds a version 4 UUID from expo-crypto's bytes", () => {
  expect(createId()).toBe("11111111-1111-4111-9111-111111111111");
});
