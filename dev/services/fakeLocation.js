const DOWNTOWN_AUSTIN = { lat: 30.267153, lng: -97.743061 };

/** `permissions.location` is `granted`, or a failure: `denied`, `disabled` or `unavailable`. */
export const createFakeLocationService = (permissions) => {
  let status = permissions.location ?? 'granted';
  let position = DOWNTOWN_AUSTIN;
  return {
    requestPosition: async () => (status === 'granted' ? position : { failure: status }),
    setStatus: (nextStatus) => {
      status = nextStatus;
    },
    setPosition: (nextPosition) => {
      position = nextPosition;
    },
  };
};
