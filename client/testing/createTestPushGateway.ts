/** Stores nothing. The tests of what gets scheduled are in dev/tests/, with the fake gateway. */
export function createTestPushGateway(permission = "granted") {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    listScheduled: jest.fn(async () => []),
    scheduleLocal: jest.fn(async () => {}),
    cancel: jest.fn(async () => {}),
    dismissDelivered: jest.fn(async () => {}),
    onResponse: jest.fn(() => () => {}),
  };
}
