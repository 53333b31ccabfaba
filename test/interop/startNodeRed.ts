import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readDocsFile } from '../docs/markdown';
import { startServer, type ServerProcess } from './programs';

interface NodeRedOptions {
  /** Holds the certificates, and receives `actions.log`, with one line for each run. */
  directory: string;
  port: number;
  /** The value of the flow's `BUTTON_RELAY_TOKEN`. */
  token?: string;
  /** Further entries of `settings.js`. */
  settings?: object;
}

interface FlowNode {
  id: string;
  type: string;
}

const appendToLogNode = {
  type: 'file',
  filename: 'actions.log',
  filenameType: 'str',
  appendNewline: true,
  overwriteFile: 'false',
};

/** Runs the documented flow as a user would: with its token set and its Debug node replaced. */
export function startNodeRed(options: NodeRedOptions): Promise<ServerProcess> {
  const { directory, port, token, settings } = options;
  function writeJson(fileName: string, value: unknown): void {
    writeFileSync(path.join(directory, fileName), JSON.stringify(value));
  }
  const [tab, ...nodes] = JSON.parse(readDocsFile('recipes/node-red.json')) as [
    FlowNode,
    ...FlowNode[],
  ];
  writeJson('flows.json', [
    tab,
    ...nodes.map((node) => (node.type === 'debug' ? { ...node, ...appendToLogNode } : node)),
  ]);
  writeJson('flows_cred.json', { [tab.id]: { BUTTON_RELAY_TOKEN: token } });
  writeJson('settings.json', {
    uiHost: '127.0.0.1',
    uiPort: port,
    https: {
      cert: readFileSync(path.join(directory, 'trusted.crt'), 'utf8'),
      key: readFileSync(path.join(directory, 'trusted.key'), 'utf8'),
    },
    userDir: directory,
    flowFile: 'flows.json',
    credentialSecret: false,
    httpAdminRoot: false,
    externalModules: { autoInstall: false },
    ...settings,
  });
  // `--no-telemetry` also disables the update check.
  return startServer('node-red', ['--settings', 'settings.json', '--no-telemetry'], {
    directory,
    port,
    readyOutput: 'Started flows',
  });
}
