import type { JsonObject } from '../../src/setup-code';

interface Preset {
  /** The URLs for which this preset is the default. */
  urlPattern?: RegExp;
  fields: JsonObject;
}

export const presetNames = ['slack', 'discord', 'make', 'apps-script', 'none'] as const;
export type PresetName = (typeof presetNames)[number];

export const presets: Record<PresetName, Preset> = {
  slack: {
    urlPattern: /^https:\/\/hooks\.slack\.com\/services\//i,
    fields: {
      body_template: {
        // Slack parses mentions such as `<!channel>` in the top-level `text`, so `button_name`
        // appears only in a `plain_text` object.
        text: 'Button {{button_serial}}: {{event}}',
        blocks: [
          {
            type: 'section',
            text: { type: 'plain_text', text: '{{button_name}}: {{event}}', emoji: false },
          },
        ],
      },
    },
  },
  discord: {
    urlPattern: /^https:\/\/(\w+\.)?discord(app)?\.com\/api\/(v\d+\/)?webhooks\//i,
    fields: {
      body_template: { content: '{{button_name}}: {{event}}', allowed_mentions: { parse: [] } },
    },
  },
  make: {
    urlPattern: /^https:\/\/hook\.(\w+\.)?make\.com\//i,
    fields: { token_header_name: 'x-make-apikey' },
  },
  'apps-script': {
    urlPattern: /^https:\/\/script\.google\.com\//i,
    // A script that ran redirects to this host; one that is not public, to a sign-in page.
    fields: { accept_redirect: 'script.googleusercontent.com' },
  },
  none: { fields: {} },
};

export function detectPresetName(url: string): PresetName {
  return presetNames.find((name) => presets[name].urlPattern?.test(url)) ?? 'none';
}
