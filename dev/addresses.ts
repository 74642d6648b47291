export const DEV_PROJECT_ID = 'demo-wildacre';
export const DEV_BUCKET_NAME = `${DEV_PROJECT_ID}.appspot.com`;
export const LOOPBACK_HOST = '127.0.0.1';

/** The addresses of one development stack. Stacks with different offsets run side by side. */
export function getDevAddresses(host: string, portOffset: number) {
  const ports = {
    // Port 8081 is left to the React Native CLI, whose server a debug build needs.
    metro: 8089 + portOffset,
    preview: 8090 + portOffset,
    services: 8091 + portOffset,
    smtp: 8092 + portOffset,
    auth: 8093 + portOffset,
    firestore: 8094 + portOffset,
    firestoreWebsocket: 8095 + portOffset,
    functions: 8096 + portOffset,
    hub: 8097 + portOffset,
    logging: 8098 + portOffset,
    eventarc: 8099 + portOffset,
    tasks: 8100 + portOffset,
    inspector: 8101 + portOffset,
  };
  return {
    host,
    ports,
    servicesUrl: `http://${host}:${ports.services}`,
    functionsUrl: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/us-central1`,
  };
}
export type DevAddresses = ReturnType<typeof getDevAddresses>;

/** The addresses that `DEV_HOST` and `DEV_PORT_OFFSET` select. */
export function readDevAddresses(): DevAddresses {
  return getDevAddresses(
    process.env.DEV_HOST || LOOPBACK_HOST,
    Number(process.env.DEV_PORT_OFFSET ?? 0),
  );
}
