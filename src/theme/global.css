@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' source(none);
@source '../**/*.tsx';

/* Lengths are in px, because a rem is 14 px on a phone and 16 in a browser. */
@theme inline {
  --spacing: 4px;

  --radius-*: initial;
  --radius-sm: 8px;
  --radius-md: 12px;
  --radius-lg: 16px;
  --radius-xl: 20px;
  --radius-full: 999px;

  /* ThemeScope supplies the values from palette.ts. */
  --color-*: initial;
  --color-page: var(--page);
  --color-card: var(--card);
  --color-inset: var(--inset);
  --color-raised: var(--raised);
  --color-border: var(--border);
  --color-scrim: var(--scrim);
  --color-ink: var(--ink);
  --color-quiet: var(--quiet);
  --color-fill: var(--fill);
  --color-white: var(--white);
  --color-accent: var(--accent);
  --color-tint: var(--tint);
  --color-good: var(--good);
  --color-caution: var(--caution);
  --color-danger: var(--danger);
  --color-red: var(--red);
  --color-amber: var(--amber);
  --color-green: var(--green);
}
