import {
  validateEmail,
  validateEntryNumber,
  validateEntryText,
  validateNote,
  validateOccurredAt,
  validateRequiredText,
} from "@/lib/validation";

describe("validateRequiredText", () => {
  it("rejects blank text", () => {
    expect(validateRequiredText(" \n", 40)).toEqual({ code: "required" });
  });

  it("counts an emoji as one character", () => {
    expect(validateRequiredText("🌱".repeat(40), 40)).toBeUndefined();
  });

  it("ignores surrounding whitespace", () => {
    expect(validateRequiredText(" Ivy ", 3)).toBeUndefined();
  });
});

it("rejects entry text of 501 characters", () => {
  expect(validateEntryText("a".repeat(501))).toEqual({
    code: "tooLong",
    maxLength: 500,
  });
});

it("rejects an entry number that does not parse", () => {
  expect(validateEntryNumber("abc")).toEqual({ code: "notANumber" });
});

describe("validateNote", () => {
  it("accepts an empty note", () => {
    expect(validateNote("")).toBeUndefined();
  });

  it("rejects a note of 1001 characters", () => {
    expect(validateNote("a".repeat(1001))).toEqual({
      code: "tooLong",
      maxLength: 1000,
    });
  });
});

describe("validateEmail", () => {
  it.each(["sam@example.com", " Sam+nest@mail.example.co.uk "])(
    "accepts %j",
    (email) => {
      expect(validateEmail(email)).toBeUndefined();
    },
  );

  it.each(["", "sam", "sam@example", "sam@example..com", "s am@example.com"])(
    "rejects %j",
    (email) => {
      expect(validateEmail(email)).toEqual({ code: "invalidEmail" });
    },
  );
});

describe("validateOccurredAt", () => {
  const now = Date.parse("2026-03-10T12:00Z");

  it.each(["2026-03-10T12:05Z", "2025-03-09T12:00Z"])(
    "accepts the bound %s",
    (timestamp) => {
      expect(validateOccurredAt(Date.parse(timestamp), now)).toBeUndefined();
    },
  );

  it.each([
    ["2026-03-10T12:06Z", "inFuture"],
    ["2025-03-09T11:59Z", "tooOld"],
  ])("rejects %s as %s", (timestamp, code) => {
    expect(validateOccurredAt(Date.parse(timestamp), now)).toEqual({ code });
  });
});
