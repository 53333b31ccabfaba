import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { build, type OutputFile } from 'esbuild';
import { WebSocketServer, type WebSocket } from 'ws';

const contentTypes: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
};

async function bundlePanel(): Promise<OutputFile[]> {
  const { outputFiles } = await build({
    absWorkingDir: path.join(__dirname, '../panel'),
    entryPoints: ['index.html', 'index.tsx'],
    loader: { '.html': 'copy' },
    jsx: 'automatic',
    bundle: true,
    outdir: 'memory',
    write: false,
  });
  return outputFiles;
}

/** Serves the control panel and the preview's WebSocket, on loopback. */
export class PanelServer {
  private files: OutputFile[] = [];

  private readonly server = createServer((request, response) => {
    const fileName = request.url === '/' ? 'index.html' : request.url?.slice(1);
    const file = this.files.find((candidate) => path.basename(candidate.path) === fileName);
    if (file) response.setHeader('Content-Type', `${contentTypes[path.extname(file.path)]}`);
    response.writeHead(file ? 200 : 404).end(file?.contents);
  });

  /** Port 0 selects a free port. */
  async startServer(port: number): Promise<void> {
    this.files = await bundlePanel();
    try {
      await once(this.server.listen(port, '127.0.0.1'), 'listening');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
      throw new Error(`Port ${port} is in use; append "-- --port 0" to select a free port.`);
    }
  }

  async stopServer(): Promise<void> {
    await once(this.server.close(), 'close');
  }

  getUrl(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Any website can open a WebSocket to loopback, so only the panel's and the app's are accepted. */
  acceptSockets(appUrl: string, onConnection: (socket: WebSocket) => void): void {
    const allowedOrigins = [this.getUrl(), this.getUrl().replace('127.0.0.1', 'localhost'), appUrl];
    new WebSocketServer({
      server: this.server,
      verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
    }).on('connection', onConnection);
  }
}
