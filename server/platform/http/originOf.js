/** Where users reach this server, for an address that is given out. */
export const originOf = ({ server, protocol, host }) =>
  server.settings.publicUrl ?? `${protocol}://${host}`;
