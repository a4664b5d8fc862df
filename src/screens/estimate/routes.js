import AgreementSheet from './AgreementSheet';
import DiscountSheet from './DiscountSheet';
import EstimateNameSheet from './EstimateNameSheet';
import RoomCalculatorSheet from './RoomCalculatorSheet';
import WorkLineEditSheet from './WorkLineEditSheet';
import WorkLinePickerScreen from './WorkLinePickerScreen';

export default {
  screens: {WorkLinePicker: WorkLinePickerScreen},
  sheets: {
    EstimateAgreement: AgreementSheet,
    EstimateDiscount: DiscountSheet,
    EstimateName: EstimateNameSheet,
    RoomCalculator: RoomCalculatorSheet,
    WorkLineEdit: WorkLineEditSheet,
  },
};
