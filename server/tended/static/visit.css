:root {
  --tracker: var(--primary);
}

h1 {
  font-size: 1.5rem;
}

h2 {
  margin-top: 8px;
}

ul {
  padding: 0;
  list-style: none;
}

svg {
  flex: none;
}

[hidden] {
  display: none !important;
}

.brand {
  margin-bottom: 20px;
}

.card h2 {
  margin: 0;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 1.4;
}

.centered,
.notice {
  text-wrap: balance;
  text-align: center;
}

.single-line {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.typed-text {
  white-space: pre-wrap;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: start;
}

.banner.success {
  background: var(--text);
  color: var(--background);
}

.banner.warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.icon-circle,
.round-action,
.close {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.icon-circle {
  background: color-mix(in srgb, var(--tracker) 14%, transparent);
  color: var(--tracker);
}

.round-action {
  grid-area: 1 / 2 / span 2;
  background: var(--tracker);
  color: var(--background);
}

.tiles {
  display: grid;
  gap: 10px;
}

.tile {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 4px 12px;
  padding: 14px 16px;
  border-radius: 20px;
  background: color-mix(in srgb, var(--tracker) 10%, transparent);
  color: inherit;
  text-decoration: none;
}

.tile:active,
.close:active,
footer a:active {
  opacity: 0.7;
}

.tile strong {
  display: block;
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.3;
}

.tile-name {
  display: flex;
  gap: 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.tile-name svg {
  width: 20px;
  color: var(--tracker);
}

.entries {
  padding: 2px 16px;
  border-radius: 24px;
  background: var(--surface);
}

.entries li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
  padding: 12px 0;
}

.entries li + li {
  border-top: 1px solid var(--border);
}

.entry-title {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.value {
  color: var(--tracker);
  font-size: 0.9375rem;
  font-weight: 600;
}

.note {
  margin-top: 4px;
  font-size: 0.875rem;
}

.notice {
  display: grid;
  gap: 12px;
  padding-top: 6vh;
}

.notice .icon-circle {
  width: 72px;
  height: 72px;
  margin: 0 auto;
}

.notice .icon-circle svg {
  width: 32px;
  height: 32px;
}

.notice h1 {
  outline: none;
}

.notice .secondary {
  margin-bottom: 8px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  text-align: center;
}

footer p {
  width: 100%;
}

footer a {
  padding: 12px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}
