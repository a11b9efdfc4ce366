/** `emit(message)` stands in for the server, such as `{ type: 'changed', resource: 'doses' }`. */
export const createFakePushService = () => {
  const handlers = new Set();
  let registeredToken = null;
  return {
    register: (pushToken) => {
      registeredToken = pushToken;
    },
    unregister: () => {
      registeredToken = null;
    },
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    getRegisteredToken: () => registeredToken,
    emit: (message) => handlers.forEach((handler) => handler(message)),
  };
};
