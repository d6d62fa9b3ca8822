import { createShowForMember } from '../sceneBuilders.js';

export const moveOutScenes = [
  {
    name: 'move-out-manager',
    account: 'landlord',
    show: createShowForMember('MoveOut', 'sinchon', 'arjun'),
  },
  {
    name: 'move-out-tenant',
    account: 'sita',
    show: createShowForMember('MoveOut', 'mapo', 'sita'),
  },
  {
    name: 'move-out-stress',
    account: 'stressLandlord',
    show: createShowForMember('MoveOut', 'stress', 'stressTenant'),
  },
];
