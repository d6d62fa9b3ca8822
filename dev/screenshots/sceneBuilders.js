import { openScreen } from './sceneSteps.js';

/** Returns the loading and error scenes of the screen that `open` shows and that requests `path`. */
export function createRequestScenes(name, account, path, open) {
  return Object.entries({ loading: 'holdRequests', error: 'failRequests' }).map(
    ([state, method]) => ({
      name: `${name}-${state}`,
      account,
      async show(context) {
        await context[method](path);
        await open(context);
      },
    }),
  );
}

/** Returns the empty, loading and error scenes of the screen that `open` shows. */
export function createStateScenes(name, path, open) {
  return [
    { name: `${name}-empty`, account: 'arjun', show: (context) => open(context, 'sinchon') },
    ...createRequestScenes(name, 'sita', path, open),
  ];
}

/** Returns a scene's `show` that opens `routeName` for a demo space, and a member of it if given. */
export function createShowForMember(routeName, spaceKey, memberKey, params) {
  return (context) => {
    const memberId = context.demo.members[spaceKey][memberKey]?.id;
    return openScreen(context, routeName, spaceKey, { memberId, ...params });
  };
}
