import { createSetupCodeText, tamperWithSetupCode } from '../../test/support/setupCodes';
import type { SetupCodeKind } from '../PreviewClient';

/** Every kind points at the local endpoint, because an unbound button accepts the hostile code. */
export function createPreviewCode(kind: SetupCodeKind, url: string, version: number): string {
  const fields = { pid: 'preview', url, tok: `preview-token-${1000 + version}`, ver: version };
  switch (kind) {
    case 'valid':
      return createSetupCodeText(fields);
    case 'tampered':
      return tamperWithSetupCode(createSetupCodeText(fields), { url: `${url}/tampered` });
    case 'hostile':
      return createSetupCodeText({ ...fields, url: `${url}/hostile`, k: 'hostile-signing-key' });
  }
}
