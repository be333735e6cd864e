/** `queuedTaps` is the widgets' queue, which a test can fill and inspect. */
export function createTestWidgetBridge(watchStatus = "disconnected") {
  const bridge = {
    queuedTaps: [],
    publishState: jest.fn(async () => {}),
    readQueuedTaps: async () => bridge.queuedTaps,
    removeQueuedTap: jest.fn(async (id) => {
      bridge.queuedTaps = bridge.queuedTaps.filter((tap) => tap.id !== id);
    }),
    registerTaskHandler: jest.fn(),
    canRequestWidget: jest.fn(() => false),
    requestWidget: jest.fn(async () => true),
    getWatchStatus: async () => watchStatus,
    onWatchStatusChange: jest.fn(() => () => {}),
    connectWatch: jest.fn(async () => {}),
    disconnectWatch: jest.fn(async () => {}),
  };
  return bridge;
}
