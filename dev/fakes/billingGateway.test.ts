import { useDevSettings } from "../devSettings";
import { createFakeBillingGateway } from "./billingGateway";

function createGateway(settings = {}) {
  useDevSettings.setState({ ...useDevSettings.getInitialState(), ...settings });
  const setProExpiry = jest.fn();
  const gateway = createFakeBillingGateway({ get: jest.fn() }, setProExpiry);
  return { gateway, setProExpiry };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-01T00:00:00Z") });
});

it("grants Pro for the purchased period", async () => {
  const { gateway, setProExpiry } = createGateway();

  await gateway.purchase("pro-monthly");

  expect(setProExpiry).toHaveBeenCalledWith("2027-01-31T00:00:00.000Z");
});

it("grants nothing for a cancelled purchase", async () => {
  const { gateway, setProExpiry } = createGateway({
    billingResult: "cancellation",
  });

  expect(await gateway.purchase("pro-monthly")).toBe("cancelled");
  expect(setProExpiry).not.toHaveBeenCalled();
});

it("rejects a purchase on demand", async () => {
  const { gateway } = createGateway({ billingResult: "failure" });

  await expect(gateway.purchase("pro-monthly")).rejects.toThrow(
    "billingResult=failure",
  );
});

it("rejects a status request while unreachable", async () => {
  const { gateway } = createGateway({ billingResult: "unreachable" });

  await expect(gateway.getStatus()).rejects.toThrow(
    "billingResult=unreachable",
  );
});

it("restores an earlier purchase", async () => {
  const { gateway, setProExpiry } = createGateway({
    storePurchase: "restorable",
  });

  await gateway.restore();

  expect(setProExpiry).toHaveBeenCalledWith("2028-01-01T00:00:00.000Z");
});
