/** The `demo-` prefix keeps the Firebase tools from reaching any hosted project. */
export const PROJECT_ID = 'demo-lapel';

/** The Auth emulator accepts any key. A persisted session is stored under it. */
export const API_KEY = 'demo-key';

/** `npm test` shifts every port, so that it can run beside `npm run dev`. */
export const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const EMULATOR_PORTS = {
    auth: 9099 + PORT_OFFSET,
    firestore: 8080 + PORT_OFFSET,
    functions: 5001 + PORT_OFFSET,
};

export const SMTP_PORT = 2525 + PORT_OFFSET;
export const METRO_PORT = 8081 + PORT_OFFSET;
export const PREVIEW_PORT = 8082 + PORT_OFFSET;

export const LOOPBACK_HOST = '127.0.0.1';
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
