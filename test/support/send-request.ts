/** `who` is a signed-in user or null, and `route` is like "POST /sync/push". A body is sent as JSON unless it is a form. */
export function sendRequest(url, who, route, body?, headers = {}) {
  const [method, path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
  return fetch(new URL(path, url), {
    method,
    redirect: 'manual',
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(who && { authorization: `Bearer ${who.token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
}
