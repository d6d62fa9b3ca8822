import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import supertest from 'supertest';
import { setUpRouteFixture } from './routeFixture.js';
import { buildRequest, sendRequest } from './routeRequests.js';
import { ACTORS, FORM_ROUTE_NAMES, MEMBERS, PUBLIC_ROUTE_NAMES, ROUTES } from './routeTable.js';

const fixture = setUpRouteFixture({
  appLinks: { iosAppId: 'ABCDE12345.app.hanjip.mobile', androidPackage: 'app.hanjip.mobile' },
});

/** Lists the routes of an Express router and of those mounted on it, without the /api prefix. */
function listRouteNames(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRouteNames(handle) : [];
    const paths = [route.path].flat().map((path) => path.replace(/^\/api/, ''));
    const methods = Object.keys(route.methods).map((method) => method.toUpperCase());
    return methods.flatMap((method) => paths.map((path) => `${method} ${path}`));
  });
}

function getExpectedStatus(route, actorName) {
  if (route.permittedActors.includes(actorName)) {
    return route.statusByActor?.[actorName] ?? route.status;
  }
  if (actorName === 'signedOut') return 401;
  return MEMBERS.includes(actorName) && route.name.includes(':spaceId') ? 403 : 404;
}

/** Lists the space's values that no response to the actor may contain. */
function listSecrets(actorName) {
  const { ids, managerSecrets, tenantSecrets } = fixture.space;
  if (actorName === 'manager') return [];
  if (actorName === 'tenant') return managerSecrets;
  if (actorName === 'otherTenant') return [...managerSecrets, ...tenantSecrets];
  return [...managerSecrets, ...Object.values(ids)];
}

/** An error may quote an id that its request sent. */
function listLeakedSecrets(actorName, request, response) {
  const requestText = response.errorCode ? JSON.stringify(request) : '';
  return listSecrets(actorName).filter(
    (secret) => response.text.includes(secret) && !requestText.includes(secret),
  );
}

function buildSpaceRequest(route, ids) {
  return buildRequest(route, { ...ids, ...fixture.codes });
}

/** Returns the foreign space's request once for each of its ids, replaced with this one's. */
function buildMixedRequests(route) {
  const { space, foreignSpace } = fixture;
  const withoutNewId = (request) => ({ ...request, body: { ...request.body, id: undefined } });
  const ownRequest = withoutNewId(buildSpaceRequest(route, foreignSpace.ids));
  return Object.entries(space.ids)
    .map(([name, id]) => buildSpaceRequest(route, { ...foreignSpace.ids, [name]: id }))
    .filter((request) => !isDeepStrictEqual(withoutNewId(request), ownRequest));
}

test('the table lists every route of the app', () => {
  const tableNames = new Set([
    ...ROUTES.map(({ name }) => name),
    ...PUBLIC_ROUTE_NAMES,
    ...FORM_ROUTE_NAMES,
  ]);

  assert.deepEqual(tableNames, new Set(listRouteNames(fixture.server.app.router)));
});

for (const routeName of PUBLIC_ROUTE_NAMES) {
  test(`${routeName} serves anyone, and reveals no secret but the code in its path`, async () => {
    const { server, codes, state } = fixture;
    const path = routeName.replace('GET ', '').replace(':inviteCode', codes.inviteCode);

    const { text } = await supertest(server.url).get(path).expect(200);

    const leakedSecrets = listSecrets('signedOut').filter(
      (secret) => text.includes(secret) && !path.includes(secret),
    );
    assert.deepEqual(leakedSecrets, []);
    assert.ok(await state.isUnchanged());
  });
}

for (const route of ROUTES) {
  test(`${route.name} serves only ${route.permittedActors.join(', ')}`, async () => {
    const { server, space, actors, state } = fixture;
    for (const actorName of ACTORS) {
      const request = buildSpaceRequest(route, space.ids);

      const response = await sendRequest(server, actors[actorName], request);

      const context = `${actorName} received ${response.status} ${response.text}`;
      assert.equal(response.status, getExpectedStatus(route, actorName), context);
      assert.deepEqual(listLeakedSecrets(actorName, request, response), [], context);
      if (response.errorCode) assert.ok(await state.isUnchanged(), context);
      else if (request.method !== 'GET') await state.restore();
    }
  });
}

for (const route of ROUTES.filter(({ name }) => name.includes(':spaceId'))) {
  test(`${route.name} ignores this space's ids in another space`, async () => {
    const { server, actors, state } = fixture;
    for (const request of buildMixedRequests(route)) {
      const response = await sendRequest(server, actors.foreignManager, request);

      const context = `${JSON.stringify(request)} received ${response.status} ${response.text}`;
      const isEmptyList = response.text.startsWith('{"items":[],');
      assert.ok(isEmptyList || [400, 403, 404].includes(response.status), context);
      assert.deepEqual(listLeakedSecrets('foreignManager', request, response), [], context);
      assert.ok(await state.isUnchanged(), context);
    }
  });
}

for (const route of ROUTES.filter(({ creates }) => creates)) {
  const [actorName] = route.permittedActors;

  test(`${route.name} answers 409 for an id that belongs to another space`, async () => {
    const { server, space, foreignSpace, state } = fixture;
    const request = buildSpaceRequest(route, foreignSpace.ids);
    request.body.id = space.ids[route.creates];

    const response = await sendRequest(server, foreignSpace.users[actorName], request);

    assert.equal(response.errorCode, 'id_conflict');
    assert.ok(await state.isUnchanged());
  });
}
