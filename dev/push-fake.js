/**
 * A PushService that can emit test notifications, and records those it is asked to show.
 * With a `device` service it also displays them, and uses the device's permission.
 */
export function createPushFake(socket, device) {
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  let emittedCount = 0;

  function addHandler(handlers, handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  }

  const fake = {
    permission: 'granted',
    shown: [],

    /** Deliver a notification as if the server had sent it. */
    emit(fields) {
      const defaults = {
        id: `test-${++emittedCount}`,
        title: 'Test notification',
        body: '',
        path: '/',
      };
      receiveHandlers.forEach((handler) => handler({ ...defaults, ...fields }));
    },

    /** Tap a notification, by default the last one shown. */
    open(notification = fake.shown.at(-1)) {
      openHandlers.forEach((handler) => handler(notification));
    },

    register: async () => (device ? device.register() : 'fake-installation'),
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen: (handler) => addHandler(openHandlers, handler),
    getPermission: async () => (device ? device.getPermission() : fake.permission),
    requestPermission: async () => (device ? device.requestPermission() : fake.permission),
    listShown: async () => (device ? device.listShown() : fake.shown),

    async show(notification) {
      fake.shown.push(notification);
      await device?.show(notification);
    },

    async dismiss(id) {
      fake.shown = fake.shown.filter((notification) => notification.id !== id);
      await device?.dismiss(id);
    },

    async dismissAll() {
      fake.shown = [];
      await device?.dismissAll();
    },
  };

  socket.subscribe('notification.new', (frame) => fake.emit(frame.notification));
  device?.onOpen(fake.open);
  return fake;
}
