export const pushGateway = {};
