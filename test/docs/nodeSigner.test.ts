import { describeSigner } from './describeSigner';

describeSigner({
  language: 'js',
  command: [process.execPath, '--input-type=module', '--eval'],
  signStatement: 'console.log(signSetupCode(JSON.parse(process.env.FIELDS), process.env.KEY));',
});
