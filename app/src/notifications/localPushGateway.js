export const createLocalPushGateway = () => ({});
