function encodeBody(body) {
  return body instanceof FormData
    ? { body }
    : { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/** Creates a client whose methods return the response's JSON and throw on a status above 299. */
export function createApiClient(serverUrl, token) {
  async function sendRequest(method, path, requestBody) {
    const { body, headers } = encodeBody(requestBody);
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      body,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return isJson ? response.json() : response.text();
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}
