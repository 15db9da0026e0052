export const getAuthState = ({ services }) => services.auth.state.getState();

export const listAccountKeys = ({ platform }) =>
  [...platform.keyValueStorage.values.keys()].filter((key) => /^account/.test(key));
