import type { FastifyReply } from 'fastify';

const STYLE = `:root{color-scheme:dark;background:#151718;color:#fff;font:18px/1.5 system-ui,sans-serif}
main{max-width:26rem;margin:18vh auto 0;padding:0 1.5rem}h1{font-size:1.6rem;line-height:1.2}
p{color:#bdc3cb}a{display:inline-block;margin-right:.5rem;padding:.6rem 1.6rem;border:1px solid;
border-radius:12px;color:#8dc28a;font-weight:700;text-decoration:none}`;

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);

export interface Page {
  title: string;
  text: string;
  links?: Record<string, string>;
}

/** A few words for the system browser, which is where a member ends up while linking. */
export function sendPage(reply: FastifyReply, { title, text, links = {} }: Page) {
  const anchors = Object.entries(links).map(
    ([label, url]) => `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`,
  );
  return reply.type('text/html; charset=utf-8').send(`<!doctype html><html lang="en">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title><style>${STYLE}</style>
<main><h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p>${anchors.join(' ')}</main></html>`);
}
