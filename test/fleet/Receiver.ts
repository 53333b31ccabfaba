import { once } from 'node:events';
import { request } from 'node:https';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { readCodeBlocks } from '../docs/markdown';
import { createCertificates, getTrustingCommand } from '../interop/certificates';
import { runProgram, startServer, type ServerProcess } from '../interop/programs';
import { CommandFixture } from '../support/CommandFixture';
import { findFreePort } from '../support/findFreePort';

const repositoryRoot = path.resolve(__dirname, '../..');
const [batchCommand = ''] = readCodeBlocks('fleet.md', 'sh');
const [receiverSource = ''] = readCodeBlocks('fleet.md', 'js');

/** The receiver in fleet.md, with the cards that the command on that page makes. */
export class Receiver {
  /** Its directory holds the receiver's files. */
  readonly command = new CommandFixture();
  private port!: number;
  private server?: ServerProcess;

  get url() {
    return `https://127.0.0.1:${this.port}/button`;
  }

  /** The options of an engine that uses TLS and trusts this receiver. */
  get launchOptions() {
    return { plainHttpLoopback: false, wrapperCommand: getTrustingCommand(this.command.directory) };
  }

  async setUp() {
    this.command.setUp();
    this.command.writeFile('receiver.mjs', receiverSource);
    createCertificates(this.command.directory);
    this.port = await findFreePort();
  }

  async tearDown() {
    await this.server?.stopServer();
    this.command.tearDown();
  }

  /** Creates cards for "Van 1" and "Van 2", and returns the text of the first. */
  createCards(url = this.url) {
    const rows = ['label,url,token', `Van 1,${url},card-token-1`, `Van 2,${url},card-token-2`];
    this.command.writeFile('vans.csv', rows.join('\n'));
    const script = batchCommand.replace('npm run', 'npm --prefix "$0" run');
    runProgram('sh', ['-c', script, repositoryRoot], this.command.directory);
    return this.command.readFile('cards/card-0001.json');
  }

  /** Kills the running process, if any, and starts another. */
  async restartServer(environment: Record<string, number> = {}) {
    await this.server?.stopServer();
    const { port } = this;
    const variables = {
      TLS_CERT: 'trusted.crt',
      TLS_KEY: 'trusted.key',
      PORT: port,
      ...environment,
    };
    const assignments = Object.entries(variables).map((entry) => entry.join('='));
    this.server = await startServer('env', [...assignments, process.execPath, 'receiver.mjs'], {
      directory: this.command.directory,
      port,
    });
  }

  async postRequest(authorization: string, body: string) {
    const ca = this.command.readFile('ca.crt');
    const options = { method: 'POST', headers: { authorization }, ca, agent: false };
    const [response] = await once(request(this.url, options).end(body), 'response');
    return { statusCode: response.statusCode as number, body: await text(response) };
  }

  readLog(fileName: 'events.log' | 'secrets.log') {
    return this.command
      .readFile(fileName)
      .split('\t')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  }
}
