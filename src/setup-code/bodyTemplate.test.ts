import { verifyFields } from '../../test/support/setupCodes';

function verifyTemplate(template) {
  return verifyFields({ body_template: template });
}

function createNestedObject(depth) {
  return depth === 0 ? 'text' : { child: createNestedObject(depth - 1) };
}

test('a template keeps values of every JSON type', () => {
  const template = { text: '{{event}}', list: [1, 2.5, true, null, { nested: [] }] };

  expect(verifyTemplate(template).setupCode.bodyTemplate).toEqual(template);
});

test.each([[[]], [null], ['{{event}}']])('a template must be an object, not %j', (template) => {
  expect(verifyTemplate(template).detail).toBe('body_template must be a JSON object');
});

test.each([
  'event',
  'event_id',
  'button_serial',
  'button_name',
  'button_number',
  'occurred_at',
  'battery',
  'test_event',
])('the placeholder {{%s}} is accepted', (name) => {
  expect(verifyTemplate({ text: `a {{${name}}} b` }).isAccepted).toBe(true);
});

test.each(['{{tok}}', '{{Event}}', '{{ event }}', '{{}}', '{{event}}{{url}}', '{{{k}}}'])(
  'the unknown placeholder in %j is malformed',
  (text) => {
    expect(verifyTemplate({ blocks: [{ text }] })).toMatchObject({
      reason: 'malformed',
      detail: expect.stringContaining('body_template has an unknown placeholder'),
    });
  },
);

test.each(['{name}', '{{name', 'name}}', '{{{event}}}'])(
  'the braces in %j are accepted',
  (text) => {
    expect(verifyTemplate({ text }).isAccepted).toBe(true);
  },
);

test('a key is never read as a placeholder', () => {
  expect(verifyTemplate({ '{{unknown}}': 1 }).isAccepted).toBe(true);
});

test('a template of 8 levels is accepted', () => {
  expect(verifyTemplate(createNestedObject(8)).isAccepted).toBe(true);
});

test('a template of 9 levels is malformed', () => {
  expect(verifyTemplate(createNestedObject(9))).toMatchObject({
    reason: 'malformed',
    detail: 'body_template must be at most 8 levels deep',
  });
});

test('an array counts as a level', () => {
  expect(verifyTemplate({ list: [createNestedObject(7)] }).reason).toBe('malformed');
});
