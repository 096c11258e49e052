/** The `demo-` prefix stops the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-flockway';
export const LOOPBACK_HOST = '127.0.0.1';
export const METRO_PORT = 8081;

/** Tests have their own backend, so that they can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = 100;

const BASE_PORTS = {
  devServer: 8090,
  teammates: 8091,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  inspector: 9229,
  firestoreWebSocket: 9150,
  hub: 4400,
  logging: 4410,
  eventarc: 9299,
  tasks: 9499,
};

/** The host at which this process or page reaches the backend. */
export function getBackendHost(): string {
  return String(process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST);
}

export function getPort(service: keyof typeof BASE_PORTS): number {
  return BASE_PORTS[service] + Number(process.env.DEV_PORT_OFFSET ?? 0);
}

export function getDevServerUrl(path = ''): string {
  return `http://${getBackendHost()}:${getPort('devServer')}${path}`;
}
