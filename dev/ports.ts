const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 4020,
  functions: 5001,
  emulatorHub: 4021,
  emulatorLogging: 4022,
  eventarc: 4023,
  tasks: 4024,
  gateway: 4010,
  console: 4000,
  smtp: 2525,
  expo: 8081,
};

export type Ports = typeof BASE_PORTS;

export const DEV_PROJECT_ID = 'demo-takewell';

/** Returns every dev port shifted by `portOffset`, which defaults to `PORT_OFFSET`. */
export function getPorts(portOffset = Number(process.env.PORT_OFFSET ?? 0)): Ports {
  if (!Number.isInteger(portOffset)) {
    throw new Error(`PORT_OFFSET must be an integer, received "${process.env.PORT_OFFSET}"`);
  }
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries) as Ports;
}
