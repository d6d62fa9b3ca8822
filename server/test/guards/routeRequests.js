import { randomUUID } from 'node:crypto';

const PATH_PARAMETER = /:(\w+)/g;

/** Returns the route's valid request for `values`, the ids and codes of a fixture. */
export function buildRequest(route, values) {
  const resolveOption = (option) => (typeof option === 'function' ? option(values) : option);
  const [method, pathTemplate] = route.name.split(' ');
  const parameterValues = { ...values, ...resolveOption(route.params) };
  const parameterNames = [...pathTemplate.matchAll(PATH_PARAMETER)].map(([, name]) => name);
  const body = resolveOption(route.body);
  return {
    method,
    pathTemplate,
    params: Object.fromEntries(parameterNames.map((name) => [name, parameterValues[name]])),
    query: resolveOption(route.query),
    body: route.creates ? { id: randomUUID(), ...body } : body,
    files: route.file && [{ fieldName: route.file[0], contents: route.file[1] }],
  };
}

function toText(value) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

function encodePath({ pathTemplate, params, query }) {
  const path = pathTemplate.replace(PATH_PARAMETER, (match, name) =>
    encodeURIComponent(toText(params[name])),
  );
  const searchParams = Object.entries(query ?? {}).map(([name, value]) => [
    name,
    name === 'cursor' ? Buffer.from(toText(value)).toString('base64url') : toText(value),
  ]);
  return query ? `${path}?${new URLSearchParams(searchParams)}` : path;
}

function encodeMultipart({ body, files }) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    formData.append(name, toText(value));
  }
  for (const { fieldName, contents, type = 'image/jpeg', fileName = 'upload' } of files) {
    formData.append(fieldName, new Blob([contents], { type }), fileName);
  }
  return new Response(formData);
}

/** Returns `{ method, path, headers, payload }`. A request with `files` becomes multipart. */
export async function encodeRequest(request) {
  const message = { method: request.method, path: encodePath(request), headers: {} };
  if (request.body === undefined && !request.files) return message;

  const content = request.files ? encodeMultipart(request) : Response.json(request.body);
  return {
    ...message,
    headers: { 'Content-Type': content.headers.get('Content-Type') },
    payload: Buffer.from(await content.arrayBuffer()),
  };
}

/** Sends a result of encodeRequest. Returns `{ status, text, errorCode }`. */
export async function sendMessage(server, user, { method, path, headers, payload }) {
  const authorization = user.token && { Authorization: `Bearer ${user.token}` };
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    headers: { ...authorization, ...headers },
    body: payload,
  });
  const text = await response.text();
  const errorCode = response.ok ? undefined : JSON.parse(text).error.code;
  return { status: response.status, text, errorCode };
}

export async function sendRequest(server, user, request) {
  return sendMessage(server, user, await encodeRequest(request));
}
