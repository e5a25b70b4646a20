import { serveFolder } from '../scripts/serveFolder';

export default async function serve(config) {
  const { port } = new URL(config.projects[0].use.baseURL);
  const { server } = await serveFolder('dist', Number(port));
  return () => void server.close();
}
