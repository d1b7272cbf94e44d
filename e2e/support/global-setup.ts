import { serveDevApp } from './dev-export';

export default async function globalSetup() {
  const { url, stop } = await serveDevApp();
  process.env.E2E_APP_URL = url;
  return stop;
}
