/** The SF Symbols that the app draws. */
export type SymbolName =
  'checkmark.circle.fill' | 'chevron.right' | 'gearshape' | 'qrcode.viewfinder';
