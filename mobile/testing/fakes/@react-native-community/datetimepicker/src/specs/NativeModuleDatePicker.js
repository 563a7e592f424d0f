import { dialogModule } from '../../../../../pickerDialog';

export default dialogModule('dateSetAction');
