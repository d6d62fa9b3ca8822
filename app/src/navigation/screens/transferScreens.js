import { ExportScreen } from '../../screens/ExportScreen';
import { ImportScreen } from '../../screens/ImportScreen';

export const TRANSFER_SCREENS = { Import: ImportScreen, Export: ExportScreen };
