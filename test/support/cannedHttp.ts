import { createHttp } from '@/services/http';

/** The real HTTP layer over a function that answers each address with a text or a Response. */
export function cannedHttp(answer) {
  const requests = [];
  const http = createHttp(async (url, init) => {
    requests.push({ url, headers: init.headers });
    const reply = await answer(url, init);
    return typeof reply === 'string' ? new Response(reply) : reply;
  });
  return { http, requests };
}
