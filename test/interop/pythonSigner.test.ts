import { describeSigner } from '../docs/describeSigner';

describeSigner({
  language: 'python',
  command: ['python3', '-c'],
  signStatement:
    'import os; print(sign_setup_code(json.loads(os.environ["FIELDS"]), os.environ["KEY"]))',
});
