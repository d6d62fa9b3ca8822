import { openScreen } from './sceneSteps.js';

/** Returns the empty, loading and error scenes of the screen that `open` shows. */
export function createStateScenes(name, path, open) {
  return [
    { name: `${name}-empty`, account: 'arjun', show: (context) => open(context, 'sinchon') },
    ...Object.entries({ loading: 'holdRequests', error: 'failRequests' }).map(
      ([state, method]) => ({
        name: `${name}-${state}`,
        account: 'sita',
        async show(context) {
          await context[method](path);
          await open(context);
        },
      }),
    ),
  ];
}

/** Returns a scene's `show` that opens `routeName` for a demo space, and a member of it if given. */
export function createShowForMember(routeName, spaceKey, memberKey, params) {
  return (context) => {
    const memberId = context.demo.members[spaceKey][memberKey]?.id;
    return openScreen(context, routeName, spaceKey, { memberId, ...params });
  };
}
