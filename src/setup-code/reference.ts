// The Payload Format screen shows this reference, and a test holds the docs equal to it.

interface FieldReference {
  name: string;
  description: string;
}

export const setupCodeFields: (FieldReference & { isRequired: boolean })[] = [
  { name: 'v', isRequired: true, description: 'Format version: the integer 1.' },
  { name: 'pid', isRequired: true, description: 'Provider id. A rebind must keep it.' },
  {
    name: 'url',
    isRequired: true,
    description: 'HTTPS endpoint of up to 2,048 characters, with no user name or password.',
  },
  {
    name: 'k',
    isRequired: true,
    description: 'Signing key. The app stores it to check the next code.',
  },
  { name: 'ev', isRequired: true, description: 'Array of one or more of single, double and hold.' },
  {
    name: 'bind',
    isRequired: true,
    description: 'The serial of one button, in either case, or "any".',
  },
  {
    name: 'ver',
    isRequired: true,
    description: 'Binding version, an integer. A rebind must increase it.',
  },
  {
    name: 'iat',
    isRequired: true,
    description: 'Issue time in Unix seconds, at most 300 s ahead of the phone.',
  },
  { name: 'sig', isRequired: true, description: 'HMAC-SHA256 of the other fields, in hex.' },
  {
    name: 'tok',
    isRequired: false,
    description: 'Token in printable ASCII. If absent or empty, no authentication header is sent.',
  },
  {
    name: 'token_header_name',
    isRequired: false,
    description: 'Header that carries the token verbatim, in place of Authorization: Bearer.',
  },
  {
    name: 'headers',
    isRequired: false,
    description: 'Object of up to 16 extra headers with printable ASCII values, stored as secrets.',
  },
  {
    name: 'body_template',
    isRequired: false,
    description:
      'Object of up to 8 levels, sent as the body. {{name}} in a string becomes that body field. Not for secrets.',
  },
  {
    name: 'accept_redirect',
    isRequired: false,
    description:
      'If true, a 302 or 303 counts as delivered. If a host name, only one to that host does.',
  },
  {
    name: 'ttl_seconds',
    isRequired: false,
    description: 'Seconds until an unsent press expires, from 5 to 86,400 (the default).',
  },
  {
    name: 'retry_until_expiry',
    isRequired: false,
    description: 'If true, neither an outage nor a 404 fails a press before it expires.',
  },
  {
    name: 'send_single_on_release',
    isRequired: false,
    description:
      'If true, a single press is sent on release, up to 500 ms sooner. Not with double.',
  },
  {
    name: 'preconnect_path',
    isRequired: false,
    description:
      'Path, such as /health, that gets a HEAD without credentials at button down, to connect early.',
  },
  {
    name: 'button_name',
    isRequired: false,
    description: 'Default name of the button, 1 to 40 characters.',
  },
  {
    name: 'send_test_on_confirm',
    isRequired: false,
    description: 'If true, Confirm sends a test.',
  },
];

export const signingRules = [
  'Remove sig, and serialize the other fields as canonical JSON (RFC 8785): sorted keys, no whitespace, UTF-8.',
  'Compute the HMAC-SHA256 of that text, keyed with the UTF-8 bytes of the signing key. Its hex form is sig.',
  "For a button with no binding, the signing key is the code's own k.",
  "For a rebind, the signing key is the previous code's k, pid is the same, and ver is greater.",
];

/** Each of these is also a `body_template` placeholder. */
export const requestBodyFields: FieldReference[] = [
  { name: 'event', description: 'One of single, double, hold and test.' },
  { name: 'button_serial', description: "The button's serial number." },
  { name: 'button_name', description: "The button's name in the app at the time of the press." },
  { name: 'occurred_at', description: 'Time of the press: ISO 8601 in UTC, with milliseconds.' },
  { name: 'event_id', description: 'UUID of the event, the same in every attempt.' },
  { name: 'battery', description: 'Integer percentage, or null before the first sample.' },
  { name: 'button_number', description: 'Flic Duo only: 0 or 1.' },
  { name: 'test_event', description: 'Test fire only: single, double or hold.' },
];

export const requestHeaders: FieldReference[] = [
  { name: 'Authorization', description: 'Bearer and the token, if the setup code has one.' },
  { name: 'Content-Type', description: 'Always application/json.' },
  { name: 'Idempotency-Key', description: 'The event id. Use it to discard repeats.' },
];
