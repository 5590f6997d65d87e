:root {
  --page: #f8f8fa;
  --card: #fff;
  --tile: #f1f0f0;
  --border: #e4e4e8;
  --text: #1a1a1a;
  --muted: #5f6066;
  --accent: #274dd3;
  --accent-tint: #ebeefb;
  --success: #047857;
  --success-tint: #e3f6ee;
  --warning: #92400e;
  --warning-tint: #fef3dc;
  --sos: #dc2626;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.5px;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.3;
}

ol,
ul {
  display: grid;
  gap: 4px;
  padding-left: 1.4em;
}

.muted {
  color: var(--muted);
}

.small {
  font-size: 0.875rem;
}

.overline {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.figure {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
  font-variant-numeric: tabular-nums;
}

.page {
  display: grid;
  grid-template: 'header' auto 'banners' auto 'map' auto 'content' 1fr / minmax(0, 1fr);
  min-height: 100vh;
}

.page > header {
  grid-area: header;
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 16px;
}

.page > header img {
  border-radius: 8px;
}

.page > header button {
  margin-left: auto;
}

.banners {
  grid-area: banners;
  padding: 0 8px;
}

.banners > * {
  margin-bottom: 8px;
}

.map-slot {
  grid-area: map;
  position: relative;
  height: 42vh;
  min-height: 240px;
  margin: 0 8px;
  border-radius: 28px;
  overflow: hidden;
}

.content {
  grid-area: content;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px 16px 24px;
}

.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 26rem;
  margin: auto;
  padding-bottom: 15vh;
  text-align: center;
}

.card,
.notice {
  display: grid;
  gap: 6px;
  padding: 16px;
  border-radius: 16px;
}

.card {
  border: 1px solid var(--border);
  background: var(--card);
}

.notice {
  gap: 8px;
  background: var(--tint);
}

.notice h2 {
  color: var(--ink);
}

.tag {
  justify-self: start;
  align-self: start;
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--tint, var(--tile));
  color: var(--ink, var(--muted));
  font-size: 0.875rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.info {
  --ink: var(--accent);
  --tint: var(--accent-tint);
}

.success {
  --ink: var(--success);
  --tint: var(--success-tint);
}

.warning {
  --ink: var(--warning);
  --tint: var(--warning-tint);
}

.sos {
  --ink: var(--card);
  --tint: var(--sos);
  color: var(--card);
}

.poster {
  width: 100%;
  aspect-ratio: 9 / 16;
  object-fit: contain;
  border-radius: 16px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions > * {
  flex-grow: 1;
}

.button,
.link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  border: 0;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.link:active {
  opacity: 0.7;
}

.link {
  padding: 0 4px;
  background: none;
  color: var(--accent);
}

.button {
  padding: 8px 16px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--card);
}

.button.secondary {
  border: 1px solid var(--border);
  background: var(--card);
  color: var(--text);
}

@media (max-width: 899.9px) {
  .page[data-urgent='true'] {
    grid-template: 'header' auto 'banners' auto 'content' auto 'map' 1fr / minmax(0, 1fr);
    padding-bottom: 8px;
  }
}

@media (min-width: 900px) {
  .page.with-map {
    grid-template: 'header map' auto 'banners map' auto 'content map' 1fr / 28rem minmax(0, 1fr);
  }

  .banners {
    padding: 0 16px;
  }

  .map-slot {
    position: sticky;
    top: 8px;
    height: calc(100vh - 16px);
    margin: 8px 8px 8px 0;
  }
}
