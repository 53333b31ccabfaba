import { Command } from 'commander';
import { batchCommand } from './batchCommand';
import { createCommand } from './createCommand';
import { verifyCommand } from './verifyCommand';

// npm runs a script in the package root, and sets INIT_CWD to the user's working directory.
process.chdir(process.env.INIT_CWD ?? '.');

const examples = `
Examples:
  npm run setup-code -- create --url https://hooks.example.com/button --json van.json
  npm run setup-code -- create --previous van.json --token-stdin --json van-2.json < token.txt
  npm run setup-code -- verify van-2.json --previous van.json
  npm run setup-code -- batch vans.csv --provider-id example.com --output-directory cards
  npm run setup-code -- batch vans.csv --previous cards --output-directory cards-2`;

/** commander reads `--json --accept-redirect` as one option whose value is "--accept-redirect". */
function validateOptionValues(command: Command): void {
  const longFlags = command.options.map(({ long }) => long);
  for (const option of command.options) {
    const value: unknown = command.getOptionValue(option.attributeName());
    if (typeof value === 'string' && longFlags.includes(value.split('=')[0])) {
      throw new Error(`option '${option.flags}' argument missing`);
    }
  }
}

/** commander quotes an unknown `--option=value` whole, and the value can be a secret. */
function writeRedactedError(message: string, write: (text: string) => void): void {
  write(message.replace(/^(error: unknown option '[^='\n]*)=.*'/, "$1'"));
}

for (const command of [createCommand, batchCommand]) {
  command.configureOutput({ outputError: writeRedactedError });
}

new Command('npm run setup-code --')
  .description('Create and verify the signed QR codes that set up Button Relay. Works offline.')
  .addCommand(createCommand)
  .addCommand(verifyCommand)
  .addCommand(batchCommand)
  .addHelpText('afterAll', examples)
  .hook('preAction', (_program, command) => validateOptionValues(command))
  .parseAsync()
  .catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  });
