/** `npm run dev`: serves the browser preview and its API on loopback. */
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';

import { createDevApi } from './api';

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);

async function serve(): Promise<void> {
  const config: webpack.Configuration = require('../webpack.config')(
    {},
    { mode: process.env.NODE_ENV ?? 'development' }
  );
  const api = await createDevApi(process.env.DATABASE_URL);
  const server = new WebpackDevServer(
    {
      host: HOST,
      port,
      hot: false,
      static: false,
      compress: false,
      setupMiddlewares: (middlewares) => [
        ...middlewares,
        { path: '/api', middleware: api },
      ],
      client: { logging: 'warn', overlay: { runtimeErrors: false, warnings: false } },
    },
    webpack(config)
  );
  await server.start();
  console.log(`Lissom is at http://${HOST}:${port}`);
}

void serve();
