import { drawMaintenancePhotos } from '../../demo/drawMaintenancePhotos.js';
import { createStateScenes } from '../sceneBuilders.js';
import { chooseFile, fillField, openScreen, pressButton } from '../sceneSteps.js';

async function openLeakRequest(context) {
  await openScreen(context, 'Maintenance');
  await context.page.getByText('Kitchen sink is leaking').click();
}

export const maintenanceScenes = [
  {
    name: 'maintenance-tenant',
    account: 'sita',
    show: (context) => openScreen(context, 'Maintenance'),
  },
  {
    name: 'maintenance-manager',
    account: 'landlord',
    show: (context) => openScreen(context, 'Maintenance'),
  },
  {
    name: 'maintenance-no-match',
    account: 'sita',
    async show(context) {
      await openScreen(context, 'Maintenance');
      await pressButton(context, 'maintenance.status.open', { role: 'radio' });
    },
  },
  { name: 'maintenance-detail', account: 'sita', show: openLeakRequest },
  {
    name: 'maintenance-photo',
    account: 'sita',
    async show(context) {
      await openLeakRequest(context);
      await pressButton(context, 'maintenance.photoLabel', { values: { position: 1 } });
    },
  },
  {
    name: 'maintenance-update',
    account: 'landlord',
    async show(context) {
      await openLeakRequest(context);
      await pressButton(context, 'maintenance.update');
    },
  },
  {
    name: 'maintenance-form-errors',
    account: 'sita',
    async show(context) {
      await openScreen(context, 'MaintenanceForm');
      await pressButton(context, 'maintenance.send');
    },
  },
  {
    name: 'maintenance-form-photo',
    account: 'sita',
    async show(context) {
      await openScreen(context, 'MaintenanceForm');
      await fillField(context, 'maintenance.titleLabel', 'Bathroom tap drips');
      await fillField(context, 'maintenance.descriptionLabel', 'It started on Sunday.');
      const [photo] = await drawMaintenancePhotos(['tap']);
      const buffer = Buffer.from(await photo.arrayBuffer());
      await chooseFile(context, 'photos.chooseFromLibrary', {
        name: 'tap.jpg',
        mimeType: photo.type,
        buffer,
      });
      const name = await context.translate('maintenance.removePhoto', { position: 1 });
      await context.page.getByRole('button', { name }).waitFor();
    },
  },
  ...createStateScenes('maintenance', '/maintenance-requests', (context, key) =>
    openScreen(context, 'Maintenance', key),
  ),
];
