import { canUseProFeatures, isUserPro } from "@/lib/subscription";
import { buildNest } from "@/testing/factories";

const cached = {
  isPro: true,
  expiresAt: "2026-04-01T00:00:00.000Z",
  checkedAt: Date.parse("2026-03-10T12:00:00Z"),
};
const unreachable = { cached, isUnreachable: true };
const after24Hours = Date.parse("2026-03-11T12:00:00Z");

describe("isUserPro", () => {
  it("uses the cached status for 24 hours while the gateway is unreachable", () => {
    expect(isUserPro(unreachable, after24Hours)).toBe(true);
  });

  it("treats the user as free after that", () => {
    expect(isUserPro(unreachable, after24Hours + 1)).toBe(false);
  });

  it("keeps an old status until a check has failed", () => {
    expect(isUserPro({ cached, isUnreachable: false }, after24Hours + 1)).toBe(
      true,
    );
  });

  it("ends at the cached expiry", () => {
    const expiring = { ...cached, expiresAt: "2026-03-11T00:00:00.000Z" };

    expect(
      isUserPro({ cached: expiring, isUnreachable: true }, after24Hours),
    ).toBe(false);
  });

  it("is false before the first answer", () => {
    expect(isUserPro({ cached: null, isUnreachable: true }, after24Hours)).toBe(
      false,
    );
  });
});

describe("canUseProFeatures", () => {
  const nest = buildNest({ ownerId: "owner", proExpiresAt: cached.expiresAt });

  it("is false for the owner once the cache has expired", () => {
    expect(
      canUseProFeatures(nest, "owner", unreachable, after24Hours + 1),
    ).toBe(false);
  });

  it("ignores a member's expired cache", () => {
    expect(
      canUseProFeatures(nest, "member", unreachable, after24Hours + 1),
    ).toBe(true);
  });

  it("ignores a member's own plan", () => {
    expect(
      canUseProFeatures(buildNest(), "member", unreachable, after24Hours),
    ).toBe(false);
  });
});
