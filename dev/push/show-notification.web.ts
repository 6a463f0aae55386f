import { palettes, shadows } from '@/theme/palette';
import type { ShownMessage } from './protocol';

const TRAY =
  'position:fixed;top:8px;left:8px;right:8px;z-index:9999;max-width:400px;margin-left:auto;display:grid;gap:6px';
const CARD = `display:flex;border-radius:20px;background:${palettes.light.chrome};box-shadow:${shadows.dark.floating}`;
const BUTTON = `border:0;background:none;cursor:pointer;font:14px/1.35 system-ui;color:${palettes.light.heading};`;

const shown = new Map<string, HTMLElement>();
let tray: HTMLElement | undefined;

function element(tag: string, css: string, ...children: (Node | string)[]): HTMLElement {
  const node = document.createElement(tag);
  node.style.cssText = css;
  node.append(...children);
  return node;
}

/** Draws a notification over the page, as a phone would. It stays until it is tapped or dismissed. */
export function showNotification({ title, body }: ShownMessage, collapseId: string, onTap: () => void): void {
  const heading = element('strong', 'display:block', title);
  const open = element(
    'button',
    `${BUTTON}flex:1;padding:12px 0 12px 16px;text-align:left;overflow-wrap:anywhere`,
    heading,
    body,
  );
  const dismiss = element('button', `${BUTTON}width:44px;height:44px;font-size:20px`, '×');
  const card = element('div', CARD, open, dismiss);
  open.dataset.testid = 'notification';
  open.onclick = onTap;
  dismiss.ariaLabel = 'Dismiss notification';
  card.onclick = () => {
    card.remove();
    shown.delete(collapseId);
  };

  tray ??= document.body.appendChild(
    Object.assign(element('div', TRAY), { role: 'log', ariaLabel: 'Notifications' }),
  );
  shown.get(collapseId)?.remove();
  shown.set(collapseId, card);
  tray.prepend(card);
}
