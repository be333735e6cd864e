import { formatCode, isCodeComplete, parseInviteCode } from "@/lib/typedCodes";

it.each([
  ["7k2m-9qxd", "7K2M9QXD"],
  [" 7K2M 9QXD\n", "7K2M9QXD"],
  ["https://tended.test/join/7K2M9QXD", "7K2M9QXD"],
  ["Join Home on Tended: https://tended.test/join/7K2M9QXD Or…", "7K2M9QXD"],
])("parses the invite code in %j", (text, expected) => {
  expect(parseInviteCode(text)).toBe(expected);
});

it.each([
  ["7K2M9QXD", true],
  ["7K2M9QX", false],
  ["7K2M9QXD1", false],
  ["7K2M/QXD", false],
])("reports whether %s is a complete code", (code, expected) => {
  expect(isCodeComplete(code, 8)).toBe(expected);
});

it("formats a code as two groups", () => {
  expect(formatCode("7K2M9QXD")).toBe("7K2M-9QXD");
});
