import { serveWebBuild } from './web-build';

/** `APP_URL` selects a running Expo server instead of a new export. */
export default async function setUpWebBuild() {
  process.env.APP_URL ??= await serveWebBuild();
}
